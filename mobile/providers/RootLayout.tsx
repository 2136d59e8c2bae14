import { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ScreenStack } from '@/components/ui/ScreenStack';
import '@/locales/i18n';
import { fontFiles } from '@/theme/fontFiles';
import { AppEffects } from './AppEffects';
import { Providers } from './Providers';
import { QUERY_DEFAULTS } from './queryDefaults';

void SplashScreen.preventAutoHideAsync();

const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });

export function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // The system's typeface is better than no app.
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <Providers queryClient={queryClient}>
      <StatusBar style="dark" />
      <ScreenStack />
      <AppEffects />
    </Providers>
  );
}
