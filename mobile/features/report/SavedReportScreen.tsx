import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/goBack';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { creditedNetwork } from '@/features/history/labels';
import { useReadingsText } from '@/features/history/Readings';
import { useFormat } from '@/features/units/useFormat';
import type { SavedReport } from '@/repositories/feedback';
import { shareText } from '@/services/shareText';
import { showToast } from '@/services/toast';

interface SavedReportProps extends SavedReport {
  result: ResultSummary | null;
}

/** The text that can leave the device. It never has the place. */
function useReportText({ report, result }: SavedReportProps): string {
  const { t } = useTranslation(['report', 'common']);
  const format = useFormat();
  const describe = useReadingsText();
  const describeResult = (attached: ResultSummary): string => {
    const name = [format.fullTime(attached.createdAt), creditedNetwork(attached)].filter(Boolean);
    return describe(t('share.result', { name: name.join(', ') }), attached);
  };
  return [
    t('share.heading', { time: format.fullTime(report.createdAt) }),
    t('common:labelled', { label: t('share.problem'), value: t(`categories.${report.category}`) }),
    report.carrier && t('common:labelled', { label: t('share.carrier'), value: report.carrier }),
    report.text,
    result && describeResult(result),
  ]
    .filter(Boolean)
    .join('\n');
}

export function SavedReportScreen(saved: SavedReportProps): ReactElement {
  const { t } = useTranslation(['report', 'result']);
  const text = useReportText(saved);
  const share = useMutation({
    mutationFn: shareText,
    onSuccess: (outcome) => outcome === 'copied' && showToast(t('result:share.copied')),
  });
  return (
    <Screen title={t('title')} footer={<Button pill label={t('saved.done')} onPress={goBack} />}>
      <Notice
        tone="good"
        title={t('saved.title')}
        message={t(saved.owner ? 'saved.member' : 'saved.device')}
      />
      <Card>
        <Text selectable testID="share-preview">
          {text}
        </Text>
      </Card>
      {share.isError && <Notice tone="danger" message={t('result:share.failed')} />}
      <Button
        variant="outline"
        icon={Share2}
        label={t('share.action')}
        busy={share.isPending}
        onPress={() => share.mutate(text)}
      />
    </Screen>
  );
}
