import { Paths } from 'expo-file-system';

/** Empties the cache: exported files, and the copies that the camera and the pickers leave there. */
export function eraseCachedFiles(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch (error) {
      // iOS keeps folders of its own here, and does not let an app remove them.
      if (!/^(?:Snapshots|com\.apple\.)/.test(entry.name)) throw error;
    }
  }
}
