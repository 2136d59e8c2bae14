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

function useMapContent(records: SessionRecords, uri?: string | null): MapContent | null {
  const { samples, steps } = records;
  const { kind, floorPlan } = records.session;
  return useMemo(() => {
    if (kind === 'drive') {
      const { track, scale } = Route.of(samples, steps);
      return { kind: 'track', points: track, scale };
    }
    if (!floorPlan || !uri) return null;
    return { kind: 'plan', image: { ...floorPlan, uri }, ...planPointsOf(samples, steps) };
  }, [kind, floorPlan, uri, samples, steps]);
}

/** A session's track or plan, its figures and its steps, wherever the records came from. */
export function SessionView({
  records,
  planUri,
  results,
  children,
}: SessionViewProps): ReactElement {
  const map = useMapContent(records, planUri);
  return (
    <>
      {map && <MapPanel content={map} />}
      <SessionFiguresCard records={records} />
      {children}
      <StepList steps={records.steps} results={results} />
    </>
  );
}
