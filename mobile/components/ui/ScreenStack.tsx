import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '@/theme/tokens';

/** The navigator of a layout. Screens draw their own headers. */
export function ScreenStack(): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: reducedMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.ground },
      }}
    />
  );
}
