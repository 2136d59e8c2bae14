import { KPIS, type Kpi } from '@gaugelark/core/format/signal';
import { kpiSeriesOf } from '@gaugelark/core/rf/kpiSeries';
import type { NewSample } from '@gaugelark/core/sessions/sessionRecords';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KpiChart } from '@/components/charts/KpiChart';
import { Tabs } from '@/components/ui/Tabs';

/** The samples as a chart of the KPI that the user picks. */
export function SignalHistory({ samples }: { samples: readonly NewSample[] }): ReactElement {
  const { t } = useTranslation(['engineering', 'rf']);
  const [kpi, setKpi] = useState<Kpi>('rsrp');
  const series = useMemo(() => kpiSeriesOf(samples, kpi), [samples, kpi]);
  return (
    <>
      <Tabs
        label={t('chart.kpi')}
        value={kpi}
        choices={KPIS.map((value) => ({ value, label: t(`rf:fields.${value}`) }))}
        onChange={setKpi}
      />
      <KpiChart kpi={kpi} series={series} />
    </>
  );
}
