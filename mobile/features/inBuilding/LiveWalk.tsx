import type { Point } from '@gaugelark/core/geo/plane';
import type { WalkOutcome } from '@gaugelark/core/inBuilding/walk';
import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { queryKeys } from '@/features/queryKeys';
import { discardWalk } from '@/repositories/inBuilding';
import { LivePlan } from './LivePlan';
import { PointStatus } from './PointStatus';
import { useStoredWalk } from './queries';
import { useHeldWalk } from './useHeldWalk';
import { WalkControls } from './WalkControls';

interface Change {
  run: () => Promise<WalkOutcome | void>;
  /** The spot being measured. */
  at?: Point;
}

interface LiveWalkProps {
  opened: SessionOverview;
  subtitle?: string;
}

/** Everything that changes sits in the footer, so that the plan never moves under a finger. */
export function LiveWalk({ opened, subtitle }: LiveWalkProps): ReactElement {
  const { t } = useTranslation(['inBuilding', 'common']);
  const { id } = opened.session;
  const client = useQueryClient();
  const stored = useStoredWalk(id);
  const { walk, refused, reportFailure, retry } = useHeldWalk(opened);
  const change = useMutation({
    mutationFn: ({ run }: Change) => run(),
    onSettled: () => client.invalidateQueries({ queryKey: queryKeys.sessions }),
  });
  const idle = change.isPending ? null : walk;
  const pending = change.isPending ? change.variables.at : undefined;
  const failure = change.error ?? reportFailure;

  const measure = (at: Point): void => {
    if (idle) change.mutate({ at, run: () => idle.measure(at) });
  };
  const finish = async (): Promise<WalkOutcome | void> => {
    const outcome = await walk?.finish();
    if (outcome !== 'done') return outcome;
    // The summary shares this query, and would first say that the test is not finished.
    await stored.refetch();
    router.push(`/in-building/${id}`);
    return outcome;
  };
  const discard = async (): Promise<void> => {
    await walk?.close();
    await discardWalk(id);
  };
  const takeUp = (): void => {
    change.reset();
    retry();
  };
  const footer = stored.data && (
    <>
      {failure && <Notice tone="danger" title={t('live.failed')} message={failure.message} />}
      {change.data === 'interrupted' && <Notice tone="caution" message={t('live.interrupted')} />}
      {(refused || change.data === 'closed') && (
        <Notice
          tone="caution"
          message={t('live.elsewhere')}
          action={{ label: t('common:retry'), onPress: takeUp }}
        />
      )}
      <PointStatus records={stored.data} measuring={pending !== undefined} />
      <WalkControls
        pointCount={stored.data.samples.length + stored.data.lostCount}
        disabled={!idle}
        onUndo={() => idle && change.mutate({ run: () => idle.undo() })}
        onFinish={() => change.mutate({ run: finish })}
        onDiscard={() => change.mutate({ run: discard })}
      />
    </>
  );
  return (
    <Screen title={t('title')} subtitle={subtitle} footer={footer}>
      <QueryView query={stored}>
        {(records) => records && <LivePlan records={records} pending={pending} onPick={measure} />}
      </QueryView>
    </Screen>
  );
}
