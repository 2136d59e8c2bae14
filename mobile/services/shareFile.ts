import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { typeOf, type OutgoingFile } from './outgoingFile';

/**
 * Opens the share sheet with the file, which can also save it. The copy stays in the cache, because
 * on Android the other app reads it after the sheet has closed.
 */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const folder = new Directory(Paths.cache, 'exports');
  const file = new File(folder, `${outgoing.name}.${outgoing.extension}`);
  file.create({ intermediates: true, overwrite: true });
  try {
    await outgoing.write((text) => file.write(text, { append: true }));
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, typeOf(outgoing));
}
