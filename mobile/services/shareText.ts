import { Share } from 'react-native';
import type { ShareOutcome } from './shareOutcome';

export async function shareText(message: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
