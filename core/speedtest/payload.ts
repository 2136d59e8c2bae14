/** The random block repeats at a distance beyond the window of gzip and of modem compression. */
const BLOCK_BYTES = 256 * 1024;

/** Bytes that do not compress. They need not be secret, so a quick generator serves. */
export function randomBlock(): Uint8Array<ArrayBuffer> {
  const words = Uint32Array.from({ length: BLOCK_BYTES / 4 }, () => Math.random() * 2 ** 32);
  return new Uint8Array(words.buffer);
}

export function randomPayload(length: number): Uint8Array<ArrayBuffer> {
  const block = randomBlock();
  const payload = new Uint8Array(length);
  for (let offset = 0; offset < length; offset += BLOCK_BYTES) {
    payload.set(block.subarray(0, length - offset), offset);
  }
  return payload;
}
