import { bytesPerMegabyte } from '@parvis/core/rules/limits';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '../errors';

export type Download = {
  contentType: string;
  bytes: Buffer;
  /** Makes a browser save the file instead of showing it. */
  fileName?: string;
  /** Lets the same session's browser reuse the bytes for an hour. */
  cacheable?: boolean;
};

const maxBufferedBytes = 300 * bytesPerMegabyte;
let bufferedBytes = 0;

async function readUpload(request: FastifyRequest, megabytes: number): Promise<Buffer> {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  try {
    const part = await request.file({
      limits: { fileSize: megabytes * bytesPerMegabyte, files: 1, fields: 10 },
    });
    if (part?.fieldname === 'file') {
      const bytes = await part.toBuffer();
      // `toBuffer` returns the truncated bytes when a chunk ends exactly at `fileSize`.
      if (part.file.truncated) throw new RequestFileTooLargeError();
      return bytes;
    }
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) throw new ApiError('file_too_large', { megabytes });
  }
  throw new ApiError('file_required');
}

/** Uploads are held in memory while `handleBytes` runs, so their total size is bounded. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  maxMegabytes: number,
  handleBytes: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  const expectedBytes = Math.min(
    Number(request.headers['content-length'] ?? Infinity),
    maxMegabytes * bytesPerMegabyte,
  );
  if (bufferedBytes + expectedBytes > maxBufferedBytes) throw new ApiError('unavailable');
  bufferedBytes += expectedBytes;
  try {
    return await handleBytes(await readUpload(request, maxMegabytes));
  } finally {
    bufferedBytes -= expectedBytes;
  }
}

export function sendDownload(
  reply: FastifyReply,
  { contentType, bytes, fileName, cacheable }: Download,
): FastifyReply {
  const rangeHeader = reply.request.headers.range;
  const ranges = rangeHeader ? parseRange(bytes.length, rangeHeader, { combine: true }) : [];
  if (ranges === -1) return reply.status(416).header('content-range', `bytes */${bytes.length}`).send();

  reply.type(contentType).header('accept-ranges', 'bytes');
  if (fileName) reply.header('content-disposition', createContentDisposition(fileName));
  if (cacheable)
    reply.header('cache-control', 'private, max-age=3600').header('vary', 'authorization, origin');

  const [range] = Array.isArray(ranges) && ranges.length === 1 ? ranges : [];
  if (!range) return reply.send(bytes);
  return reply
    .status(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${bytes.length}`)
    .send(bytes.subarray(range.start, range.end + 1));
}
