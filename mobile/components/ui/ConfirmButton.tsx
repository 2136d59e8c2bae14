import { useState, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmButtonProps
  extends Omit<ComponentProps<typeof Button>, 'onPress'>, PropsWithChildren {
  question: string;
  /** What confirming does. The children go under it. */
  message: string;
  onConfirm: () => void;
}

/** A button that asks first, and is confirmed with its own label. */
export function ConfirmButton({
  question,
  message,
  onConfirm,
  children,
  ...button
}: ConfirmButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={question}
        message={message}
        confirmLabel={button.label}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
