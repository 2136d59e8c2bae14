const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  geojson: { mimeType: 'application/geo+json', UTI: 'public.json' },
} as const;

/** A text file on its way to the user. */
export interface OutgoingFile {
  /** Without the extension. Letters, digits and hyphens only, so never a user's own text. */
  name: string;
  extension: keyof typeof FILE_TYPES;
  /** Gives the text in as many parts as it likes, so that a large file is never held whole. */
  write(append: (text: string) => void): Promise<void> | void;
}

export function typeOf({ extension }: OutgoingFile): { mimeType: string; UTI: string } {
  return FILE_TYPES[extension];
}
