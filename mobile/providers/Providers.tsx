import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { paperIcon } from '@/components/ui/paperIcon';
import { paperTheme } from '@/theme/paperTheme';

const PAPER_SETTINGS = { icon: paperIcon };

/** What every screen needs around it. The router supplies the safe area. */
export function Providers({
  queryClient,
  children,
}: PropsWithChildren<{ queryClient: QueryClient }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
