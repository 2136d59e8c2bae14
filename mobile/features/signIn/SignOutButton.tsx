import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FieldNote } from '@/components/ui/FieldNote';
import { Notice } from '@/components/ui/Notice';
import { useDrive } from '@/stores/drive';
import { useUnsentCount } from './queries';

export function SignOutButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation('signIn');
  const [asking, setAsking] = useState(false);
  // An open drive would go on recording, in plain view, under a member who has left.
  const driving = useDrive(({ status }) => status !== null);
  const confirm = (): void => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button
        variant="outline"
        label={t('account.signOut')}
        disabled={driving}
        onPress={() => setAsking(true)}
      />
      {driving && <FieldNote hint={t('account.recording')} />}
      <ConfirmDialog
        visible={asking}
        title={t('account.question')}
        message={t('account.effect')}
        confirmLabel={t('account.signOut')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      >
        <UnsentWarning />
      </ConfirmDialog>
    </>
  );
}

function UnsentWarning(): ReactElement | null {
  const { t } = useTranslation('signIn');
  const { data: count, error } = useUnsentCount();
  if (error) return <Notice tone="caution" message={t('account.unsentUnknown')} />;
  return count ? <Notice tone="caution" message={t('account.unsent', { count })} /> : null;
}
