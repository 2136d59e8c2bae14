import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useUnsentCount } from './queries';

export function SignOutButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation('signIn');
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button variant="outline" label={t('account.signOut')} onPress={() => setAsking(true)} />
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
