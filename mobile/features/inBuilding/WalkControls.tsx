import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';

interface WalkControlsProps {
  pointCount: number;
  disabled: boolean;
  onUndo: () => void;
  onFinish: () => void;
  /** Offered only while there is no point to lose. */
  onDiscard: () => void;
}

export function WalkControls(props: WalkControlsProps): ReactElement {
  const { pointCount, disabled, onUndo, onFinish, onDiscard } = props;
  const { t } = useTranslation('inBuilding');
  if (pointCount === 0) {
    const label = t('live.discard');
    return <Button pill variant="outline" label={label} disabled={disabled} onPress={onDiscard} />;
  }
  return (
    <View className="flex-row gap-2">
      <Button
        pill
        grow
        variant="outline"
        label={t('live.undo')}
        disabled={disabled}
        onPress={onUndo}
      />
      <ConfirmButton
        pill
        grow
        label={t('finish.action')}
        disabled={disabled}
        question={t('finish.title')}
        message={t('finish.message')}
        onConfirm={onFinish}
      />
    </View>
  );
}
