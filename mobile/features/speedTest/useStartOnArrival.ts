import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Obeys `?start=1` once, and takes it off the address so that a reload spends no more data. */
export function useStartOnArrival(start: () => void): void {
  const asked = useLocalSearchParams<{ start?: string }>().start === '1';
  const navigation = useNavigation<{ setParams(params: { start: undefined }): void }>();
  const obey = useEffectEvent(() => {
    navigation.setParams({ start: undefined });
    start();
  });
  useEffect(() => {
    if (asked) obey();
  }, [asked]);
}
