import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../errors';
import { readCsv } from './csvReader';
import type { Sheet } from './sheet';
import { readXlsx } from './xlsxReader';

const archiveExtensions = ['xlsx', 'xlsm', 'xltx', 'zip'];
// `cfb` is XLS, and XLSX with a password. Other detected types are ignored: text can match a short signature.
const unsupportedExtensions = ['cfb', 'ods', 'docx', 'pdf', 'xml', 'png', 'jpg', 'gz'];

/** Reads CSV or XLSX as text cells. It blocks its thread, so call it from a child worker. */
export async function readSpreadsheet(bytes: Buffer): Promise<Sheet[]> {
  try {
    const extension = (await fileTypeFromBuffer(bytes))?.ext ?? '';
    if (archiveExtensions.includes(extension)) return await readXlsx(bytes);
    if (!unsupportedExtensions.includes(extension)) return [readCsv(bytes)];
  } catch (error) {
    if (error instanceof ApiError) throw error;
  }
  throw new ApiError('spreadsheet_unreadable');
}
