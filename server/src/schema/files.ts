import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type FileKind = 'image' | 'pdf' | 'audio';
export type RenditionSize = 'thumbnail' | 'medium' | 'preview';

export type FileTables = {
  files: {
    id: Generated<string>;
    userId: string;
    kind: FileKind;
    contentType: string;
    pageCount: number;
    durationSec: number | null;
    bytes: Buffer;
    createdAt: Instant;
  };
  fileRenditions: { fileId: string; size: RenditionSize; page: number; bytes: Buffer };
};
