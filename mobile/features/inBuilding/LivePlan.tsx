import { planPointsOf } from '@gaugelark/core/sessions/signalValues';
import type { StoredSession } from '@gaugelark/core/storage/sessionStore';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PlanContent } from '@/components/map/content';
import { MapPanel } from '@/components/map/MapPanel';
import { QueryView } from '@/components/ui/QueryView';
import { LossNotices } from './LossNotices';
import { usePlanUri } from './queries';

/** About what the header, the legend and the footer take. */
const SURROUND_HEIGHT = 340;
const MIN_HEIGHT = 320;

interface LivePlanProps extends Pick<PlanContent, 'pending' | 'onPick'> {
  records: StoredSession;
}

export function LivePlan({ records, ...picking }: LivePlanProps): ReactElement {
  const { session, samples, steps, lostCount } = records;
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height - SURROUND_HEIGHT);
  return (
    <QueryView query={usePlanUri(session.id)}>
      {(uri) => (
        <>
          <LossNotices planUri={uri} lostCount={lostCount} />
          {uri !== null && session.floorPlan && (
            <MapPanel
              height={height}
              content={{
                kind: 'plan',
                image: { ...session.floorPlan, uri },
                ...planPointsOf(samples, steps),
                ...picking,
              }}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
