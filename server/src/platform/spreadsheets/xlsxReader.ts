import type { Readable } from 'node:stream';
import { importLimits } from '@parvis/core/rules/imports';
import { bytesPerMegabyte } from '@parvis/core/rules/limits';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { ApiError } from '../errors';
import { formatNumberCell } from './numbers';
import { assertSheetSize, getColumnNumber, type Sheet, toSheetRow } from './sheet';

// The start tag of a cell that has content; an empty cell's tag closes itself.
const filledCellPattern = /<(?:\w+:)?c [^<>]{0,80}?r="([A-Z]+)(\d+)"[^<>/]{0,80}>/g;
const maxTagLength = 200;

/** read-excel-file allocates the whole rectangle up to the last filled cell, so that is bounded first. */
async function assertCellAddresses(entryStream: Readable): Promise<void> {
  let text = '';
  for await (const chunk of entryStream as AsyncIterable<Buffer>) {
    text = text.slice(-maxTagLength) + chunk.toString('latin1');
    for (const [, letters = '', row] of text.matchAll(filledCellPattern))
      assertSheetSize(Number(row), getColumnNumber(letters));
  }
}

/** Streams every entry, since yauzl then also rejects one that is larger than it declares. */
async function assertArchiveLimits(bytes: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const megabytes = importLimits.unpackedMegabytes;
  let unpackedByteCount = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedByteCount += entry.uncompressedSize;
    if (unpackedByteCount > megabytes * bytesPerMegabyte)
      throw new ApiError('spreadsheet_unpacked_too_large', { megabytes });
    await assertCellAddresses(await archive.openReadStreamPromise(entry));
  }
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number') return formatNumberCell(value);
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  await assertArchiveLimits(bytes);
  return (await readExcelFile(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => toSheetRow(values.map(formatCell), index + 1) ?? []),
  }));
}
