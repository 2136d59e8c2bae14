import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Obeys `?start=1` once, and takes it off the address so that a reload spends no more data. */
export function useStartOnArrival(start: () => void): void {
  const asked = useLocalSearchParams<{ start?: string }>().start === '1';
  const navigation = useNavigation<{ setParams(params: { start: undefined }): void }>();
  const begin = useEffectEvent(start);
  const forget = useEffectEvent(() => navigation.setParams({ start: undefined }));
  useEffect(() => {
    if (!asked) return;
    begin();
    // When a link opens the app, the navigator mounts after this effect and would undo the change.
    const timer = setTimeout(() => forget());
    return () => clearTimeout(timer);
  }, [asked]);
}
