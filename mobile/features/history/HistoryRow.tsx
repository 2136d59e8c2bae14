import type { ResultSummary } from '@gaugelark/core/storage/resultKind';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/features/units/useFormat';
import { creditedNetwork } from './labels';
import { Readings, useReadingsText } from './Readings';

interface HistoryRowProps {
  result: ResultSummary;
  /** Undefined unless results are being selected. */
  checked?: boolean;
  onPress: (id: string) => void;
}

export function HistoryRow({ result, checked, onPress }: HistoryRowProps): ReactElement {
  const describe = useReadingsText();
  const time = useFormat().time(result.createdAt);
  const network = creditedNetwork(result);
  return (
    <Card
      testID="history-row"
      className="gap-2"
      label={describe([time, network].filter(Boolean).join(', '), result)}
      checked={checked}
      onPress={() => onPress(result.id)}
    >
      <View className="flex-row items-center gap-2">
        {checked !== undefined && (
          <Icon icon={checked ? SquareCheck : Square} color={checked ? 'wine' : 'outline'} />
        )}
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label">{time}</Text>
          <Text variant="caption" color="inkSoft" numberOfLines={1} className="max-w-full">
            {network}
          </Text>
        </View>
      </View>
      <Readings figures={result} />
    </Card>
  );
}
