import { formatMessage } from '@parvis/core/messages/format';
import { payoutFileNames } from '@parvis/core/messages/payoutFiles';
import { writeSpreadsheet } from '../../platform/spreadsheets/writer';
import { writeBankFile } from './formats/bankFile';
import { buildJournalTable } from './formats/journal';
import { buildPayrollTable } from './formats/payrollSheet';
import type { RunFileKey, RunSnapshot } from './snapshot';

type RenderedFile = { fileName: string; contentType: string; bytes: Buffer };

export async function renderRunFile({
  snapshotJson,
  key,
}: {
  snapshotJson: string;
  key: RunFileKey;
}): Promise<RenderedFile> {
  const snapshot = JSON.parse(snapshotJson) as RunSnapshot;
  const name = formatMessage(payoutFileNames[key.kind], snapshot.language, {
    number: String(snapshot.number),
  });
  const fileName = `${name}.${key.format}`;
  if (key.kind === 'sepa')
    return { fileName, contentType: 'application/xml', bytes: Buffer.from(writeBankFile(snapshot)) };

  const table = key.kind === 'payroll' ? buildPayrollTable(snapshot) : buildJournalTable(snapshot);
  const { contentType, bytes } = await writeSpreadsheet({ name, ...table }, key.format, snapshot.language);
  return { fileName, contentType, bytes };
}
