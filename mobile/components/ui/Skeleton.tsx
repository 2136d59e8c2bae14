import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '@/theme/tokens';

/** Pulsing blocks where cards are about to appear. */
export function Skeleton({
  count = 3,
  height = 80,
}: {
  count?: number;
  height?: number;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  const block = { height, borderRadius: radii.card, backgroundColor: colors.track };
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-gap">
      {Array.from({ length: count }, (_, index) => (
        <Animated.View key={index} style={[block, pulse]} />
      ))}
    </View>
  );
}
