import { hasEnded } from '@gaugelark/core/sessions/sessionRecords';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSessionList } from '@/features/drive/queries';
import { EarlierWalks } from './EarlierWalks';
import { LiveWalk } from './LiveWalk';
import { PlanChoice } from './PlanChoice';
import { useBuildingOrder } from './queries';

/** Goes on with the work order's open session if there is one, and otherwise asks for a plan. */
export function InBuildingScreen(): ReactElement {
  const { t } = useTranslation('inBuilding');
  const workOrderId = useLocalSearchParams<{ workOrderId?: string }>().workOrderId || null;
  const order = useBuildingOrder(workOrderId);
  const list = useSessionList();
  const walks = list.data?.sessions.filter(({ session }) => session.kind === 'inbuilding') ?? [];
  const ofOrder = walks.filter(({ session }) => session.workOrderId === workOrderId);
  const open = ofOrder.find(({ session }) => !hasEnded(session));
  const subtitle = order.data?.title;
  if (open) return <LiveWalk key={open.session.id} opened={open} subtitle={subtitle} />;
  return (
    <Screen title={t('title')} subtitle={subtitle}>
      <QueryView query={list}>
        {({ damagedCount, newerCount }) => (
          <>
            <QueryView query={order}>
              {(found) =>
                found || workOrderId === null ? (
                  <PlanChoice workOrderId={workOrderId} />
                ) : (
                  <Notice
                    tone="caution"
                    title={t('unknownOrder.title')}
                    message={t('unknownOrder.message')}
                  />
                )
              }
            </QueryView>
            <EarlierWalks
              walks={workOrderId === null ? walks : ofOrder}
              unreadCount={damagedCount + newerCount}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
