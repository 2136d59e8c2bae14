import type * as Phone from './cachedFiles';

/** A browser's downloads are the user's own, and the app keeps no copy. */
export const eraseCachedFiles: typeof Phone.eraseCachedFiles = () => {};
