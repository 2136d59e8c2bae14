import type { ChosenImage } from '@gaugelark/core/inBuilding/planImage';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Null if the user chooses nothing. */
export async function pickImageFile(): Promise<ChosenImage | null> {
  const file = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0];
  return file ? { uri: file.uri, bytes: file.size ?? null } : null;
}

/** The system's own picker, which needs no permission. Null if the user chooses nothing. */
export async function pickPhoto(): Promise<ChosenImage | null> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return photo ? { uri: photo.uri, bytes: photo.fileSize ?? null } : null;
}
