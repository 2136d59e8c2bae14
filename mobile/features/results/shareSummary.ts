import type { TestResult } from '@gaugelark/core/records/testResult';
import { t } from 'i18next';
import type { Format } from '@/features/units/useFormat';
import { describeNetwork } from './describeNetwork';
import { caveatsOf } from './ResultNotices';

export interface ShareChoices {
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
export function shareSummary(result: TestResult, choices: ShareChoices, format: Format): string {
  const rows: [label: string, value: string | null][] = [
    [t('result:download'), format.speed(result.downloadMbps).text],
    [t('result:upload'), format.speed(result.uploadMbps).text],
    [t('result:latency'), format.milliseconds(result.latencyMs).text],
    [t('result:jitter'), format.milliseconds(result.jitterMs).text],
    [t('result:loss'), format.percent(result.lossPct).text],
    [t('result:details.network'), describeNetwork(result)],
    [t('result:details.cell'), choices.cell ? result.cellId : null],
    [t('result:place.title'), choices.location ? coordinatesOf(result) : null],
  ];
  return [
    t('result:share.heading', { time: format.fullTime(result.createdAt) }),
    ...rows.flatMap(([label, value]) => (value === null ? [] : t('labelled', { label, value }))),
    ...(result.sameDevice ? [t('result:share.sameDevice')] : []),
    ...caveatsOf(result).map(({ limit }) => t(`result:share.${limit}`)),
  ].join('\n');
}
