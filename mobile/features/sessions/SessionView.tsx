import { Route } from '@gaugelark/core/sessions/route';
import type { SessionRecords, StepSpeeds } from '@gaugelark/core/sessions/sessionRecords';
import { planPointsOf } from '@gaugelark/core/sessions/signalValues';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import type { MapContent } from '@/components/map/content';
import { MapPanel } from '@/components/map/MapPanel';
import { SessionFiguresCard } from './SessionFiguresCard';
import { StepList } from './StepList';

/** Its children go above the steps, which run on for several screens. */
interface SessionViewProps extends PropsWithChildren {
  records: SessionRecords;
  /** An in-building session's floor plan. Without it, its points are not drawn. */
  planUri?: string | null;
  /** The results of its speed steps. */
  results?: readonly StepSpeeds[];
}

function mapOf({ session, samples, steps }: SessionRecords, uri: string | null): MapContent | null {
  if (session.kind === 'inbuilding') {
    if (!session.floorPlan || !uri) return null;
    return { kind: 'plan', image: { ...session.floorPlan, uri }, ...planPointsOf(samples, steps) };
  }
  const { track, scale } = Route.of(samples, steps);
  return session.kind === 'drive' ? { kind: 'track', points: track, scale } : null;
}

/** A session's track or plan, its figures and its steps, wherever the records came from. */
export function SessionView({
  records,
  planUri,
  results,
  children,
}: SessionViewProps): ReactElement {
  const map = useMemo(() => mapOf(records, planUri ?? null), [records, planUri]);
  return (
    <>
      {map && <MapPanel content={map} />}
      <SessionFiguresCard records={records} />
      {children}
      <StepList steps={records.steps} results={results} />
    </>
  );
}
