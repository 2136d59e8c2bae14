import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';

interface FactLineProps {
  label: string;
  /** Null reads as `missing`. */
  value: string | null;
  /** Defaults to "Not available on this device". */
  missing?: string;
  /** Set on the value. */
  testID?: string;
}

/** A label and its value on one line, or on two when they do not fit. */
export function FactLine({ label, value, missing, testID }: FactLineProps): ReactElement {
  const { t } = useTranslation();
  const known = value !== null;
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4 py-1.5">
      <Text color="inkSoft" className="max-w-[68%]">
        {label}
      </Text>
      <Text
        tabular
        variant={known ? 'strong' : 'caption'}
        color={known ? 'ink' : 'inkSoft'}
        className="max-w-full"
        testID={testID}
      >
        {value ?? missing ?? t('notAvailable')}
      </Text>
    </View>
  );
}
