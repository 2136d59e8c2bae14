import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radii } from '@/theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While the confirmed action runs, the dialog cannot be dismissed. */
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

const FRAME = {
  alignSelf: 'center',
  width: '88%',
  maxWidth: 400,
  maxHeight: '90%',
  marginHorizontal: 0,
  borderRadius: radii.card,
} as const;

/** Asks before an action. Children, such as a failure's `Notice`, go under the message. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const cancel = (): void => {
    if (!busy) onCancel();
  };
  return (
    <Overlay visible={visible} label={title} onClose={cancel}>
      <Dialog visible onDismiss={cancel} style={FRAME}>
        <ScrollView>
          <View className="gap-2 px-6">
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            <Text color="inkSoft">{message}</Text>
            {children}
          </View>
        </ScrollView>
        <View className="flex-row flex-wrap justify-end gap-2 p-6">
          <Button variant="quiet" label={cancelLabel ?? t('cancel')} onPress={cancel} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
            testID="dialog-confirm"
          />
        </View>
      </Dialog>
    </Overlay>
  );
}
