import type { Preferences } from '@gaugelark/core/records/preferences';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { changePreferences } from '@/stores/preferences';

export type PreferenceChange = UseMutationResult<void, Error, Partial<Preferences>>;

/** One for each section, so that a failure shows beside the control that caused it. */
export function usePreferenceChange(): PreferenceChange {
  return useMutation({ mutationFn: changePreferences });
}
