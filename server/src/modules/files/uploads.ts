import { randomUUID } from 'node:crypto';
import type { StoredFile } from '@parvis/core/api/files';
import type { UserContext, UserScope } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, createNotFoundError } from '../../platform/errors';
import type { FileKind } from '../../schema/files';
import { inspectFile } from './inspection';

type OwnFile = StoredFile & { kind: FileKind; durationSec: number | null };

export async function getOwnFile(context: UserContext, id: string): Promise<OwnFile> {
  const file = await context.db
    .selectFrom('files')
    .select(['id', 'kind', 'contentType', 'pageCount', 'durationSec'])
    .where('id', '=', id)
    .where('userId', '=', context.actor.id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { ...file, url: `/files/${id}` };
}

/** Call before storing a file's id on a record: only its uploader can attach a file. */
export async function assertAttachable(
  context: UserContext,
  id: string,
  allowedKinds: FileKind[],
): Promise<void> {
  const { kind } = await getOwnFile(context, id);
  if (!allowedKinds.includes(kind)) throw new ApiError('file_kind_mismatch');
}

export async function uploadFile(
  scope: UserScope,
  bytes: Buffer,
  id: string = randomUUID(),
): Promise<StoredFile> {
  const { thumbnail, ...attributes } = await inspectFile(bytes);
  return scope.transact(async (context) => {
    const { db, actor, now } = context;
    if (await isRepeatedCreate(context, 'files', 'userId', id)) return getOwnFile(context, id);
    await db
      .insertInto('files')
      .values({ id, userId: actor.id, bytes, createdAt: now, ...attributes })
      .execute();
    if (thumbnail)
      await db
        .insertInto('fileRenditions')
        .values({ fileId: id, size: 'thumbnail', page: 1, bytes: thumbnail })
        .execute();
    return { id, url: `/files/${id}`, ...attributes };
  });
}
