import { formatKpi, KPI_UNITS } from '@gaugelark/core/format/signal';
import type { Neighbour } from '@gaugelark/core/rf/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const COLUMNS = ['pci', 'earfcn', 'rsrp', 'rsrq'] as const;
type Column = (typeof COLUMNS)[number];

/** Beyond this, four columns no longer fit a small phone. */
const MAX_TEXT_GROWTH = 1.3;
const CELL_CLASS: Record<Column, string> = {
  pci: 'flex-[4]',
  earfcn: 'flex-[7] text-right',
  rsrp: 'flex-[6] text-right',
  rsrq: 'flex-[5] text-right',
};

function isLevel(column: Column): column is 'rsrp' | 'rsrq' {
  return column in KPI_UNITS;
}

function cellText(neighbour: Neighbour, column: Column): string {
  const value = neighbour[column];
  if (value === null) return '–';
  return isLevel(column) ? formatKpi(column, value).value : `${value}`;
}

export function NeighbourTable({ neighbours }: { neighbours: Neighbour[] }): ReactElement {
  const { t } = useTranslation('rf');
  if (neighbours.length === 0) {
    return (
      <Card>
        <Text color="inkSoft">{t('neighbours.none')}</Text>
      </Card>
    );
  }
  return (
    <Card className="py-3">
      <View aria-hidden className="flex-row pb-1.5">
        {COLUMNS.map((column) => (
          <Text
            key={column}
            variant="label"
            color="inkSoft"
            maxFontSizeMultiplier={MAX_TEXT_GROWTH}
            className={CELL_CLASS[column]}
          >
            {t(`fields.${column}`)}
            {isLevel(column) && `\n${KPI_UNITS[column]}`}
          </Text>
        ))}
      </View>
      {neighbours.map((neighbour, rank) => (
        <NeighbourRow key={rank} neighbour={neighbour} />
      ))}
    </Card>
  );
}

/** Phones have no table for a screen reader, so each row names its own columns. */
function NeighbourRow({ neighbour }: { neighbour: Neighbour }): ReactElement {
  const { t } = useTranslation('rf');
  const text = (column: Column): string => cellText(neighbour, column);
  const label = t('neighbours.row', {
    pci: text('pci'),
    earfcn: text('earfcn'),
    rsrp: text('rsrp'),
    rsrq: text('rsrq'),
  });
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className="flex-row items-baseline border-t border-line py-2"
    >
      {COLUMNS.map((column) => (
        <Text
          key={column}
          tabular
          variant={column === 'pci' ? 'strong' : 'body'}
          maxFontSizeMultiplier={MAX_TEXT_GROWTH}
          className={CELL_CLASS[column]}
        >
          {text(column)}
        </Text>
      ))}
    </View>
  );
}
