import { formatKpi, KPIS } from '@gaugelark/core/format/signal';
import type { RfReading } from '@gaugelark/core/rf/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { Notice } from '@/components/ui/Notice';

const IDENTITY_FIELDS = ['rat', 'band', 'earfcn', 'pci', 'tac', 'cellId'] as const;

function identityText(reading: RfReading, field: (typeof IDENTITY_FIELDS)[number]): string | null {
  const value = reading[field];
  if (value === null || value === 'UNKNOWN') return null;
  // NR bands are numbered apart from LTE's. On 5G-NSA the serving cell is the LTE anchor.
  return field === 'band' && reading.rat === '5G-SA' ? `n${value}` : `${value}`;
}

export function ServingCell({ reading }: { reading: RfReading }): ReactElement {
  const { t } = useTranslation('rf');
  const identity = IDENTITY_FIELDS.map((field) => [field, identityText(reading, field)] as const);
  const signal = KPIS.map((kpi) => {
    const level = reading[kpi];
    return [kpi, level === null ? null : formatKpi(kpi, level).text] as const;
  });
  if ([...identity, ...signal].every(([, text]) => text === null)) {
    return <Notice tone="caution" title={t('noCell.title')} message={t('noCell.message')} />;
  }
  return (
    <>
      {Object.entries({ identity, signal }).map(([name, rows]) => (
        <Card key={name} className="py-3">
          {rows.map(([field, text]) => (
            <FactLine
              key={field}
              label={t(`fields.${field}`)}
              value={text}
              testID={`rf-${field}`}
            />
          ))}
        </Card>
      ))}
    </>
  );
}
