import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ApiError } from '../errors';
import { assertSheetSize, type Sheet, type SheetRow, toSheetRow } from './sheet';

const delimiters = ['\t', ';', ',', '|'];
const sampleLength = 32_000;

/** Drops the spaces between a delimiter and an opening quote, which would make the quote part of the text. */
function trimBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`([${delimiter}]) +"(?!"[^${delimiter}\\n])`, 'g'), '$1"');
}

function measureDelimiter(sample: string, delimiter: string): { runLength: number; cellCount: number } {
  const { data } = Papa.parse<string[]>(trimBeforeQuotes(sample, delimiter), { delimiter, newline: '\n' });
  let currentRunLength = 0;
  let runLength = 0;
  for (const cells of data) {
    if (cells.length > 1) currentRunLength += 1;
    else if (cells[0]?.trim()) currentRunLength = 0;
    runLength = Math.max(runLength, currentRunLength);
  }
  return { runLength, cellCount: data.flat().length };
}

/**
 * Picks the delimiter that splits the longest run of consecutive rows: a decimal comma splits the data but
 * not its header. Papa Parse's own guess reads ten rows, which export details above the table can fill.
 */
function detectDelimiter(text: string): string {
  const sampleEnd = text.length > sampleLength ? text.lastIndexOf('\n', sampleLength) : -1;
  const sample = text.slice(0, sampleEnd > 0 ? sampleEnd : sampleLength);
  const [best] = delimiters
    .map((delimiter) => ({ delimiter, ...measureDelimiter(sample, delimiter) }))
    .sort((first, second) => second.runLength - first.runLength || second.cellCount - first.cellCount);
  return best?.delimiter ?? ',';
}

export function readCsv(bytes: Buffer): Sheet {
  const text = iconv.decode(bytes, chardet.detect(bytes) as string).replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(trimBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step can apply the limits.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.some(({ type }) => type === 'Quotes'))
        throw new ApiError('spreadsheet_quote_unmatched', { row: String(rowNumber) });
      assertSheetSize(rows.length, data.length);
      const row = toSheetRow(data, rowNumber);
      if (row) rows.push(row);
    },
  });
  return { name: '', rows };
}
