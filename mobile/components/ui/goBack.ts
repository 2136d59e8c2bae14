import { router } from 'expo-router';

/** Leaves the screen. One opened by a link has nothing beneath it, and gives way to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
