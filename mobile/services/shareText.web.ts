import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { ShareOutcome } from './shareOutcome';

export async function shareText(message: string): Promise<ShareOutcome> {
  try {
    await Share.share({ message });
    return 'shared';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'dismissed';
    if (await setStringAsync(message)) return 'copied';
    throw error;
  }
}
