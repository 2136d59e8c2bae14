import { QueryClient } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { Providers } from '@/providers/Providers';
import { QUERY_DEFAULTS } from '@/providers/queryDefaults';

/** The app's providers around a cache of its own, with no timers to outlive the test. */
export function createWrapper() {
  const client = new QueryClient({
    defaultOptions: {
      queries: { ...QUERY_DEFAULTS.queries, gcTime: Infinity },
      mutations: { ...QUERY_DEFAULTS.mutations, gcTime: Infinity },
    },
  });
  return function Wrapper({ children }: PropsWithChildren) {
    return <Providers queryClient={client}>{children}</Providers>;
  };
}

/** Renders a part that needs no router. */
export function renderPart(part: ReactElement) {
  return render(part, { wrapper: createWrapper() });
}

/**
 * Renders screens in a real stack, keyed by route as in `{ index: Home, 'results/[id]': Result }`.
 * The router turns on jest's fake timers.
 */
export function renderScreens(routes: Record<string, ComponentType>, initialUrl = '/') {
  const Layout = () => <Stack screenOptions={{ headerShown: false }} />;
  return renderRouter(
    { _layout: Layout, ...(routes as Record<string, () => ReactElement>) },
    { initialUrl, wrapper: createWrapper() },
  );
}
