import type { Quantity } from '@gaugelark/core/format/quantities';
import type { Measurement } from '@gaugelark/core/records/testResult';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DIRECTION_COLORS } from '@/components/charts/directionColors';
import { Figure } from '@/components/ui/Figure';
import { useFormat } from '@/features/units/useFormat';

type LatencyValues = Record<'latencyMs' | 'jitterMs' | 'lossPct', number | null>;

interface ResultFiguresProps extends PropsWithChildren {
  result: Pick<Measurement, 'downloadMbps' | 'uploadMbps'> & LatencyValues;
  /** Gives the numbers the test ids `PREFIX-download`, `PREFIX-upload` and `PREFIX-latency`. */
  testIDPrefix?: string;
}

/** A quantity as a `Figure` takes it, with no unit beside an unknown value. */
export function asFigure(
  amount: number | null,
  write: (amount: number) => Quantity,
): { value: string | null; unit?: string } {
  if (amount === null) return { value: null };
  const { value, unit } = write(amount);
  return { value, unit };
}

/** A result's five figures. Children go between the speeds and the rest. */
export function ResultFigures({
  result,
  testIDPrefix,
  children,
}: ResultFiguresProps): ReactElement {
  const { t } = useTranslation('result');
  const format = useFormat();
  const idOf = (name: string): string | undefined => testIDPrefix && `${testIDPrefix}-${name}`;
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Figure
          large
          label={t('download')}
          icon={ArrowDown}
          iconColor={DIRECTION_COLORS.download}
          testID={idOf('download')}
          {...asFigure(result.downloadMbps, format.speed)}
        />
        <Figure
          large
          label={t('upload')}
          icon={ArrowUp}
          iconColor={DIRECTION_COLORS.upload}
          testID={idOf('upload')}
          {...asFigure(result.uploadMbps, format.speed)}
        />
      </View>
      {children}
      <LatencyFigures values={result} testID={idOf('latency')} />
    </View>
  );
}

export function LatencyFigures({
  values,
  testID,
}: {
  values: LatencyValues;
  testID?: string;
}): ReactElement {
  const { t } = useTranslation('result');
  const { milliseconds, percent } = useFormat();
  return (
    <View className="flex-row gap-2">
      <Figure label={t('latency')} testID={testID} {...asFigure(values.latencyMs, milliseconds)} />
      <Figure label={t('jitter')} {...asFigure(values.jitterMs, milliseconds)} />
      <Figure label={t('loss')} {...asFigure(values.lossPct, percent)} />
    </View>
  );
}
