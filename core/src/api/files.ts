import { z } from 'zod';
import { limits } from '../rules/limits';
import type { Endpoints } from './endpoint';
import { idSchema } from './schemas';

/** For photos that are only ever displayed. */
export const imageQuerySchema = z.object({
  size: z.enum(['thumbnail', 'medium', 'preview']).default('preview'),
});

export const fileQuerySchema = z.object({
  size: z.enum(['thumbnail', 'medium', 'preview', 'original']).default('original'),
  page: z.coerce.number<number>().int().min(1).max(limits.pdfPages).optional(),
});
export type FileQuery = z.output<typeof fileQuerySchema>;

const storedFileSchema = z.object({
  id: idSchema,
  url: z.string(),
  contentType: z.string(),
  pageCount: z.int(),
});
export type StoredFile = z.output<typeof storedFileSchema>;

export const fileEndpoints = {
  'POST /files': {
    summary: 'Upload a file, to attach it to a record by its id',
    access: 'member',
    query: z.object({ id: idSchema.optional() }),
    body: 'file',
    response: storedFileSchema,
  },
  'GET /files/:id': {
    summary: 'Download a file that the caller uploaded',
    access: 'member',
    query: fileQuerySchema,
    response: 'file',
  },
} as const satisfies Endpoints;
