import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the screen is left with something typed, by button, gesture or the system's back. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  const leave = (): void => {
    setHeld(null);
    if (held) navigation.dispatch(held);
  };
  return (
    <ConfirmDialog
      destructive
      visible={held !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      onConfirm={leave}
      onCancel={() => setHeld(null)}
    />
  );
}
