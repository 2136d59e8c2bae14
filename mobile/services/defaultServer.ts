import { parseServerAddress } from '@gaugelark/core/address/serverAddress';
import Constants from 'expo-constants';

/** The server that this build was made for, if any. */
export function defaultServerUrl(): string | null {
  const setting: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof setting !== 'string') return null;
  const address = parseServerAddress(setting);
  return address.ok ? address.url : null;
}
