import type { FileQuery } from '@parvis/core/api/files';
import type { Context, UserContext, UserScope } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import type { Download } from '../../platform/http/fileTransfer';
import type { FileKind, RenditionSize } from '../../schema/files';
import { createRendition, stripImageMetadata } from './renditions';

/** Checks that the actor may see the record, and returns the id of its file. */
type FileIdResolver = (context: UserContext) => Promise<string | null>;

type OriginalFile = { kind: FileKind; contentType: string; pageCount: number; bytes: Buffer };

/** `v` changes with the file, so a replaced file is not served from a cache. */
export function getFileUrl(recordPath: string, fileId: string | null): string | null {
  return fileId && `${recordPath}?v=${fileId.slice(-8)}`;
}

async function requireFileId(context: UserContext, resolveFileId: FileIdResolver): Promise<string> {
  const fileId = await resolveFileId(context);
  if (!fileId) throw createNotFoundError();
  return fileId;
}

export function readOriginalFile(context: Context, id: string): Promise<OriginalFile> {
  return context.db
    .selectFrom('files')
    .select(['kind', 'contentType', 'pageCount', 'bytes'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function readRendition(
  scope: UserScope,
  resolveFileId: FileIdResolver,
  size: RenditionSize,
  page: number,
): Promise<Buffer> {
  const { fileId, storedRendition } = await scope.transact(async (context) => {
    const id = await requireFileId(context, resolveFileId);
    const query = context.db.selectFrom('fileRenditions').select('bytes');
    return {
      fileId: id,
      storedRendition: await query.where((eb) => eb.and({ fileId: id, size, page })).executeTakeFirst(),
    };
  });
  if (storedRendition) return storedRendition.bytes;

  const file = await scope.transact((context) => readOriginalFile(context, fileId));
  if (page > file.pageCount) throw createNotFoundError();
  const bytes = await createRendition(file, size, page);
  await scope.transact(({ db }) =>
    db
      .insertInto('fileRenditions')
      .values({ fileId, size, page, bytes })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  return bytes;
}

export async function downloadFile(
  scope: UserScope,
  { size, page }: FileQuery,
  resolveFileId: FileIdResolver,
): Promise<Download> {
  if (size === 'original' && page === undefined) {
    const file = await scope.transact(async (context) =>
      readOriginalFile(context, await requireFileId(context, resolveFileId)),
    );
    return {
      contentType: file.contentType,
      bytes: file.kind === 'image' ? await stripImageMetadata(file.bytes) : file.bytes,
    };
  }
  const bytes = await readRendition(scope, resolveFileId, size === 'original' ? 'preview' : size, page ?? 1);
  return { contentType: 'image/jpeg', bytes, cacheable: true };
}
