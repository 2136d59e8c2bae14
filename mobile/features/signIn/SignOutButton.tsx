import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FieldNote } from '@/components/ui/FieldNote';
import { Notice } from '@/components/ui/Notice';
import { useDrive } from '@/stores/drive';
import { useUnsentCount } from './queries';

export function SignOutButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation('signIn');
  // An open drive would go on recording, in plain view, under a member who has left.
  const driving = useDrive(({ status }) => status !== null);
  return (
    <>
      <ConfirmButton
        variant="outline"
        label={t('account.signOut')}
        disabled={driving}
        question={t('account.question')}
        message={t('account.effect')}
        onConfirm={onConfirm}
      >
        <UnsentWarning />
      </ConfirmButton>
      {driving && <FieldNote hint={t('account.recording')} />}
    </>
  );
}

function UnsentWarning(): ReactElement | null {
  const { t } = useTranslation('signIn');
  const { data: count, error } = useUnsentCount();
  if (error) return <Notice tone="caution" message={t('account.unsentUnknown')} />;
  return count ? <Notice tone="caution" message={t('account.unsent', { count })} /> : null;
}
