import type { FileKind } from '@/types/files';

/** Android identifies a file's type by MIME type, and iOS by uniform type identifier. */
export const FILE_TYPES: Record<FileKind, { mimeType: string; UTI: string }> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};
