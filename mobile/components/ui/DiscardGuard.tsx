import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { guardPageExit } from '@/services/pageExit';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  unsaved: boolean;
  /** By default the question is about typed text. */
  words?: { title: string; message: string; confirm: string; keep: string };
}

/** Asks before the screen is left with something unsaved, by button, gesture, system or browser. */
export function DiscardGuard({ unsaved, words }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const { title, message, confirm, keep } = words ?? t('discard', { returnObjects: true });
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave: () => void } | null>(null);
  usePreventRemove(unsaved, ({ data }) =>
    setHeld({ leave: () => navigation.dispatch(data.action) }),
  );
  useFocusEffect(
    useCallback(
      () => (unsaved ? guardPageExit((leave) => setHeld({ leave })) : undefined),
      [unsaved],
    ),
  );
  const discard = (): void => {
    setHeld(null);
    held?.leave();
  };
  return (
    <ConfirmDialog
      destructive
      visible={held !== null}
      title={title}
      message={message}
      confirmLabel={confirm}
      cancelLabel={keep}
      onConfirm={discard}
      onCancel={() => setHeld(null)}
    />
  );
}
