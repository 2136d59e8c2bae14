import type { Session } from '@gaugelark/core/records/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';

const TONES = {
  running: 'brand',
  paused: 'caution',
  stopped: 'neutral',
  uploaded: 'good',
} as const;

export function SessionStatePill({ state }: Pick<Session, 'state'>): ReactElement {
  const { t } = useTranslation('drive');
  return <StatusPill testID="session-state" label={t(`states.${state}`)} tone={TONES[state]} />;
}
