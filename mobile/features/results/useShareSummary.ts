import type { TestResult } from '@gaugelark/core/records/testResult';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/features/units/useFormat';
import { describeNetwork } from './describeNetwork';
import { caveatsOf } from './ResultNotices';

interface ShareChoices {
  location: boolean;
  cell: boolean;
}

/** About 11 m: enough to find the spot again. */
const COORDINATE_DECIMALS = 4;

export function coordinatesOf({ lat, lon }: TestResult): string | null {
  if (lat === null || lon === null) return null;
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lon.toFixed(COORDINATE_DECIMALS)}`;
}

/** The text that leaves the device. It omits the server, whose name can tell where someone works. */
export function useShareSummary(result: TestResult, choices: ShareChoices): string {
  const { t } = useTranslation(['result', 'common']);
  const format = useFormat();
  const rows: [label: string, value: string | null][] = [
    [t('download'), format.speed(result.downloadMbps).text],
    [t('upload'), format.speed(result.uploadMbps).text],
    [t('latency'), format.milliseconds(result.latencyMs).text],
    [t('jitter'), format.milliseconds(result.jitterMs).text],
    [t('loss'), format.percent(result.lossPct).text],
    [t('details.network'), describeNetwork(result)],
    [t('details.cell'), choices.cell ? result.cellId : null],
    [t('place.title'), choices.location ? coordinatesOf(result) : null],
  ];
  return [
    t('share.heading', { time: format.fullTime(result.createdAt) }),
    ...rows.flatMap(([label, value]) =>
      value === null ? [] : t('common:labelled', { label, value }),
    ),
    ...(result.sameDevice ? [t('share.sameDevice')] : []),
    ...caveatsOf(result).map(({ limit }) => t(`share.${limit}`)),
  ].join('\n');
}
