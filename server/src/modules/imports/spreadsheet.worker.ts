import type { Violation } from '@parvis/core/messages/errors';
import type { ImportKind } from '@parvis/core/rules/imports';
import { ApiError } from '../../platform/errors';
import { type BalanceRecord, benefitFormat } from './parsing/benefitFormat';
import { type FileFormat, parseFile } from './parsing/parseFile';
import { peopleFormat, type PersonRecord } from './parsing/peopleFormat';
import { rateFormat, type RateRecord } from './parsing/rateFormat';
import { statementFormat, type StatementRecord } from './parsing/statementFormat';
import type { ParsedFile, ParseOptions } from './types';

export type RecordByKind = {
  people: PersonRecord;
  benefits: BalanceRecord;
  'card-transactions': StatementRecord;
  rates: RateRecord;
};

const formatByKind: { [Kind in ImportKind]: FileFormat<RecordByKind[Kind]> } = {
  people: peopleFormat,
  benefits: benefitFormat,
  'card-transactions': statementFormat,
  rates: rateFormat,
};

type Input = { kind: ImportKind; bytes: Uint8Array; options: ParseOptions };

/** Returns a violation instead of throwing it, since an error loses its class between processes. */
export async function parseImportFile({
  kind,
  bytes,
  options,
}: Input): Promise<ParsedFile<unknown> | Violation> {
  try {
    return await parseFile<unknown>(formatByKind[kind], Buffer.from(bytes), options);
  } catch (error) {
    if (error instanceof ApiError) return { code: error.code, params: error.params };
    throw error;
  }
}
