import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** On a narrower screen the icon would push the app's name onto a second line. */
const WIDTH_FOR_ICON = 360;

export function EnterprisePill(): ReactElement {
  const { t } = useTranslation('home');
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={t('enterprise')}
      onPress={() => router.navigate('/campaigns')}
      className="flex-row items-center gap-1.5 rounded-full border border-wine bg-surface px-3"
    >
      {width >= WIDTH_FOR_ICON * fontScale && <Icon icon={Briefcase} color="wine" size="small" />}
      <Text variant="caption" color="wine" maxFontSizeMultiplier={1.3}>
        {t('enterprise')}
      </Text>
    </Touchable>
  );
}
