import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '@/modules/device-probe/deviceProbe';

const folder = (): Directory => new Directory(Paths.document, 'floor-plans');
const fileOf = (name: string): File => new File(folder(), `${name}.jpg`);

export async function writePlanFile(name: string, jpegBase64: string): Promise<void> {
  folder().create({ idempotent: true });
  await excludeFromBackup(folder().uri);
  fileOf(name).write(jpegBase64, { encoding: 'base64' });
}

export async function readPlanFile(name: string): Promise<string | null> {
  const file = fileOf(name);
  return file.exists ? file.base64() : null;
}

/** Never stored, since iOS moves the app's folder with each update. */
export async function planFileUri(name: string): Promise<string | null> {
  const file = fileOf(name);
  return file.exists ? file.uri : null;
}

export async function removePlanFile(name: string): Promise<void> {
  const file = fileOf(name);
  if (file.exists) file.delete();
}

export async function removePlanFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
