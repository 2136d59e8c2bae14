import type { FeedbackSummary } from '@gaugelark/core/api/review';
import { FEEDBACK_CATEGORIES } from '@gaugelark/core/records/feedback';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapContent } from '@/components/map/content';
import { MapPanel } from '@/components/map/MapPanel';
import { Card } from '@/components/ui/Card';
import { FactLine } from '@/components/ui/FactLine';
import { Figure } from '@/components/ui/Figure';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

/** The smaller ones share a row, so that the screen stays short whatever phones have sent. */
const CARRIERS_SHOWN = 20;

interface SummaryProps {
  summary: FeedbackSummary;
}

export function SummaryView({ summary }: SummaryProps): ReactElement {
  const { t } = useTranslation('feedback');
  const { total, automatic, byCategory } = summary;
  return (
    <>
      <Card className="flex-row gap-3">
        <Figure
          large
          label={t('reports')}
          value={`${total - automatic}`}
          testID="feedback-reports"
        />
        <Figure large label={t('automatic')} value={`${automatic}`} testID="feedback-automatic" />
      </Card>
      <Text variant="caption" color="inkSoft">
        {t('explanation')}
      </Text>
      <SectionTitle>{t('byCategory')}</SectionTitle>
      <Card className="py-3" testID="feedback-categories">
        {FEEDBACK_CATEGORIES.map((name) => (
          <FactLine key={name} label={t(`categories.${name}`)} value={`${byCategory[name]}`} />
        ))}
      </Card>
      <Carriers summary={summary} />
      <Areas summary={summary} />
    </>
  );
}

function Carriers({ summary: { byCarrier } }: SummaryProps): ReactElement {
  const { t } = useTranslation('feedback');
  const others = byCarrier.slice(CARRIERS_SHOWN).reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      <SectionTitle>{t('byCarrier')}</SectionTitle>
      <Card className="py-3" testID="feedback-carriers">
        {byCarrier.slice(0, CARRIERS_SHOWN).map(({ carrier, count }) => (
          <FactLine key={carrier ?? ''} label={carrier ?? t('noCarrier')} value={`${count}`} />
        ))}
        {others > 0 && <FactLine label={t('otherCarriers')} value={`${others}`} />}
      </Card>
    </>
  );
}

function Areas({ summary: { areas, inOtherAreas, withoutLocation } }: SummaryProps): ReactElement {
  const { t } = useTranslation(['feedback', 'map']);
  const content = useMemo<MapContent>(
    () => ({
      kind: 'areas',
      areas: areas.map((area) => ({
        ...area,
        label: t('map:coordinates', { lat: area.lat.toFixed(2), lon: area.lon.toFixed(2) }),
      })),
    }),
    [areas, t],
  );
  const located = areas.reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      <SectionTitle>{t('byArea')}</SectionTitle>
      {areas.length > 0 && <MapPanel content={content} />}
      <Card className="py-3" testID="feedback-areas">
        <FactLine label={t('onMap')} value={`${located}`} />
        {inOtherAreas > 0 && <FactLine label={t('otherAreas')} value={`${inOtherAreas}`} />}
        <FactLine label={t('withoutLocation')} value={`${withoutLocation}`} />
      </Card>
    </>
  );
}
