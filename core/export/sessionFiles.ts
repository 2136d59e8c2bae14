import { inParts } from '../inParts';
import type { RfSample } from '../records/rfSample';
import type { StepRecord } from '../records/stepRecord';
import type { SessionRecords, StepSpeeds } from '../sessions/sessionRecords';
import { csvHead, csvRows, type CsvCell, type CsvColumns } from './csv';

export interface ExportedSession extends SessionRecords {
  /** The results of its speed steps. */
  results?: readonly StepSpeeds[];
}

type Entry = { record: 'sample' | 'step' } & Pick<RfSample, 'ts' | 'lat' | 'lon'> &
  Partial<RfSample & StepRecord & Record<'downloadMbps' | 'uploadMbps', number | null>>;
type Append = (text: string) => void;

/** A long drive is over 10 MB of text, which a phone should not hold in one piece. */
const ENTRIES_PER_PART = 1000;

const FIELDS = [
  ...(['record', 'id', 'sessionId', 'ts', 'lat', 'lon', 'accuracyM', 'floorX', 'floorY'] as const),
  ...(['rat', 'band', 'earfcn', 'pci', 'tac', 'cellId', 'rsrp', 'rsrq', 'sinr', 'rssi'] as const),
  ...(['ageMs', 'neighbours', 'type', 'target', 'measuredFrom', 'outcome', 'reason'] as const),
  ...(['latencyMs', 'lossPct', 'resultId', 'downloadMbps', 'uploadMbps'] as const),
];

function cellOf(value: Entry[keyof Entry]): CsvCell {
  return Array.isArray(value) ? JSON.stringify(value) : (value ?? null);
}

const COLUMNS: CsvColumns<Entry> = Object.fromEntries(
  FIELDS.map((name) => [name, (entry: Entry) => cellOf(entry[name])]),
);

/** The samples, then the steps, each oldest first. */
function partsOf({ samples, steps, results = [] }: ExportedSession): Entry[][] {
  const speeds = new Map<string | null, StepSpeeds>(results.map((result) => [result.id, result]));
  const stepEntry = (step: StepRecord): Entry => {
    const { downloadMbps = null, uploadMbps = null } = speeds.get(step.resultId) ?? {};
    return { record: 'step', ...step, downloadMbps, uploadMbps };
  };
  const entries = [
    ...samples.map((sample): Entry => ({ record: 'sample', ...sample })),
    ...steps.map(stepEntry),
  ];
  return inParts(entries, ENTRIES_PER_PART);
}

/** One row for each sample and step. The first column says which of the two it is. */
export function writeSessionCsv(exported: ExportedSession, append: Append): void {
  append(csvHead(COLUMNS));
  for (const part of partsOf(exported)) append(csvRows(COLUMNS, part));
}

function featureOf({ lat, lon, ...properties }: Entry): string {
  const geometry = lat === null || lon === null ? null : { type: 'Point', coordinates: [lon, lat] };
  return JSON.stringify({ type: 'Feature', id: properties.id, geometry, properties });
}

/** One feature for each sample and step, as RFC 7946 has it: without a position, no geometry. */
export function writeSessionGeoJson(exported: ExportedSession, append: Append): void {
  append(`{"type":"FeatureCollection","session":${JSON.stringify(exported.session)},"features":[`);
  let separator = '\n';
  for (const part of partsOf(exported)) {
    append(separator + part.map(featureOf).join(',\n'));
    separator = ',\n';
  }
  append('\n]}\n');
}
