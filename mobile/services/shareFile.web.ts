import { typeOf } from './outgoingFile';
import type * as Phone from './shareFile';

/** The browser reads the address some time after the click. */
const KEEP_MS = 60_000;

/** A browser downloads the file. */
export const shareFile: typeof Phone.shareFile = async (outgoing) => {
  const parts: string[] = [];
  await outgoing.write((text) => parts.push(text));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: typeOf(outgoing).mimeType }));
  link.download = `${outgoing.name}.${outgoing.extension}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
};
