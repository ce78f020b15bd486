import type { TextFile } from '@/src/types/outbox';

export const FILE_TYPES = {
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
} as const;

/** File systems allow 255 bytes, and a character takes up to four. */
const NAME_CHARACTERS = 60;

export function fileNameOf({ name, extension }: TextFile): string {
  const plain = name.replace(/[\0- "#%*./:<>?[\\\]^`{|}]+/g, '-').replace(/^-|-$/g, '');
  return `${[...plain].slice(0, NAME_CHARACTERS).join('') || 'export'}.${extension}`;
}
