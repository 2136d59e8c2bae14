import type { SessionOverview } from '@gaugelark/core/storage/sessionStore';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';

const PAGE = 20;

interface EarlierSessionsProps {
  title: string;
  sessions: SessionOverview[];
  /** Sessions of any kind that could not be read. */
  unreadCount: number;
  Row: ComponentType<SessionOverview>;
}

/** This device's sessions of one kind, a page at a time. */
export function EarlierSessions({
  title,
  sessions,
  unreadCount: count,
  Row,
}: EarlierSessionsProps): ReactElement {
  const { t } = useTranslation(['common', 'drive']);
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {count > 0 && <Notice tone="caution" message={t('drive:unread', { count })} />}
      {sessions.length > 0 && <SectionTitle>{title}</SectionTitle>}
      {sessions.slice(0, shown).map((overview) => (
        <Row key={overview.session.id} {...overview} />
      ))}
      {sessions.length > shown && (
        <Button variant="quiet" label={t('showOlder')} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
