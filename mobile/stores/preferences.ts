import { DEFAULT_PREFERENCES, type Preferences } from '@gaugelark/core/records/preferences';
import { useEffect } from 'react';
import { create } from 'zustand';
import { storedPreferences } from '@/repositories/preferences';

export interface PreferencesState {
  /** The defaults until the stored ones have loaded. */
  preferences: Preferences;
  /** `damaged`: the stored preferences could not be read, and the defaults apply. */
  status: 'loading' | 'ready' | 'damaged' | 'failed';
  error: Error | null;
}

const useStore = create<PreferencesState>(() => ({
  preferences: DEFAULT_PREFERENCES,
  status: 'loading',
  error: null,
}));

/**
 * Reads the preferences as they are stored now, another tab's changes included. Whatever acts on
 * them awaits this, so that a test never starts with the default server or without its limit.
 */
export async function loadPreferences(): Promise<Preferences> {
  try {
    const { value, damaged } = await storedPreferences.read();
    useStore.setState({ preferences: value, status: damaged ? 'damaged' : 'ready', error: null });
    return value;
  } catch (error) {
    useStore.setState({ status: 'failed', error: error as Error });
    throw error;
  }
}

/** Loads for display, where a failure shows through `status`. */
export function refreshPreferences(): void {
  loadPreferences().catch(() => undefined);
}

/** Takes effect only once it is stored, and rejects if it could not be. */
export async function changePreferences(change: Partial<Preferences>): Promise<void> {
  const preferences = await storedPreferences.update((current) => ({ ...current, ...change }));
  useStore.setState({ preferences, status: 'ready', error: null });
}

export function usePreferencesState(): PreferencesState {
  const state = useStore();
  useEffect(() => {
    if (state.status === 'loading') refreshPreferences();
  }, [state.status]);
  return state;
}

export function usePreferences(): Preferences {
  return usePreferencesState().preferences;
}
