import { formatKpi, KPIS } from '@gaugelark/core/format/signal';
import type { RfReading } from '@gaugelark/core/rf/reading';
import type { SignalStatus } from '@gaugelark/core/rf/signalRecorder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FieldNote } from '@/components/ui/FieldNote';
import { Figure } from '@/components/ui/Figure';
import { QueryView } from '@/components/ui/QueryView';
import { asFigure } from '@/features/results/ResultFigures';
import { OldReadingNotice } from '@/features/rf/OldReadingNotice';
import { RfUnavailable } from '@/features/rf/RfUnavailable';
import { useRfStatus } from '@/features/rf/useRfStatus';
import { SignalHistory } from './SignalHistory';

/** The signal now, above the chart of the recording. */
export function LiveSignal({ recording }: { recording: SignalStatus | null }): ReactElement {
  const { t } = useTranslation(['engineering', 'rf']);
  return (
    <Card className="gap-3">
      <QueryView query={useRfStatus()} failureTitle={t('rf:readFailed')}>
        {(rf) =>
          rf.available ? (
            <>
              <OldReadingNotice reading={rf.reading} />
              <KpiFigures reading={rf.reading} />
              {recording ? (
                <SignalHistory samples={recording.recent} />
              ) : (
                <FieldNote hint={t('chart.idle')} />
              )}
            </>
          ) : (
            <>
              <RfUnavailable obstacles={rf.obstacles} />
              <FieldNote hint={t('chart.withoutCells')} />
            </>
          )
        }
      </QueryView>
    </Card>
  );
}

function KpiFigures({ reading }: { reading: RfReading }): ReactElement {
  const { t } = useTranslation('rf');
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {KPIS.map((kpi) => (
        <View key={kpi} className="w-1/2 flex-row">
          <Figure
            label={t(`fields.${kpi}`)}
            {...asFigure(reading[kpi], (level) => formatKpi(kpi, level))}
          />
        </View>
      ))}
    </View>
  );
}
