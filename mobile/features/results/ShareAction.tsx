import type { TestResult } from '@gaugelark/core/records/testResult';
import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { shareText } from '@/services/shareText';
import { showToast } from '@/services/toast';
import { coordinatesOf, useShareSummary } from './useShareSummary';

export function ShareAction({ result }: { result: TestResult }): ReactElement {
  const { t } = useTranslation('result');
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon={Share2} label={t('share.action')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('share.title')} onClose={close}>
        <SharePreview result={result} onShared={close} />
      </Sheet>
    </>
  );
}

/** Mounted afresh each time the sheet opens, so location and cell always start switched off. */
function SharePreview({
  result,
  onShared,
}: {
  result: TestResult;
  onShared: () => void;
}): ReactElement {
  const { t } = useTranslation('result');
  const [location, setLocation] = useState(false);
  const [cell, setCell] = useState(false);
  const summary = useShareSummary(result, { location, cell });
  const share = useMutation({
    mutationFn: shareText,
    onSuccess: (outcome) => {
      if (outcome === 'copied') showToast(t('share.copied'));
      if (outcome !== 'dismissed') onShared();
    },
  });
  return (
    <>
      <Card>
        <Text selectable testID="share-preview">
          {summary}
        </Text>
      </Card>
      {coordinatesOf(result) !== null && (
        <SwitchRow label={t('share.addLocation')} value={location} onChange={setLocation} />
      )}
      {result.cellId !== null && (
        <SwitchRow label={t('share.addCell')} value={cell} onChange={setCell} />
      )}
      {share.isError && <Notice tone="danger" message={t('share.failed')} />}
      <Button
        pill
        icon={Share2}
        label={t('share.confirm')}
        busy={share.isPending}
        onPress={() => share.mutate(summary)}
      />
    </>
  );
}
