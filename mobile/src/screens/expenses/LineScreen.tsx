import { type ReactNode, useState } from 'react';
import { QueryState, UnavailableState } from '../../components/QueryState';
import { useProfile } from '../../context/ProfileContext';
import { createId } from '../../lib/ids';
import { type LocalLine, useLine, useLocalLines, useUnreportedLines } from '../../services/expenseLines';
import { useReport } from '../../services/expenses';
import { useLocalReceipts, useUnfiledReceipts } from '../../services/receiptFiling';
import { LineForm } from './form/LineForm';
import { MileageForm } from './form/MileageForm';
import { LineDetail } from './LineDetail';

export function NewLineScreen({ reportId }: { reportId?: string }): ReactNode {
  const [id] = useState(createId);
  return <LineForm id={id} reportId={reportId} />;
}

export function NewMileageScreen({ reportId }: { reportId?: string }): ReactNode {
  const [id] = useState(createId);
  const { mileageRate } = useProfile().company;
  return mileageRate ? <MileageForm id={id} rate={mileageRate} reportId={reportId} /> : <UnavailableState />;
}

export function UnfiledReceiptScreen({ id }: { id: string }): ReactNode {
  const query = useUnfiledReceipts();
  const listedReceipt = useLocalReceipts(query).find((receipt) => receipt.id === id);
  // Kept in state, so the form and its input survive the server filing the receipt meanwhile.
  const [receipt, setReceipt] = useState(listedReceipt);
  if (!receipt && listedReceipt) setReceipt(listedReceipt);
  if (receipt) return <LineForm id={id} unfiledReceipt={receipt} />;
  return <QueryState query={query}>{() => <LineScreen id={id} />}</QueryState>;
}

function LineContent({ line }: { line: LocalLine }): ReactNode {
  if (!line.editable) return <LineDetail line={line} />;
  const formProps = { id: line.id, line, reportId: line.reportId ?? undefined };
  return line.trip ? <MileageForm {...formProps} rate={line.trip.rate} /> : <LineForm {...formProps} />;
}

type Props = { id: string; reportId?: string };

export function LineScreen({ id, reportId }: Props): ReactNode {
  // The list that the line was opened from is cached, so the line also opens offline.
  const unreportedQuery = useUnreportedLines();
  const reportQuery = useReport(reportId ?? null);
  const listedLines = (reportId ? reportQuery.data?.lines : unreportedQuery.data) ?? [];
  const fetchedAt = (reportId ? reportQuery : unreportedQuery).dataUpdatedAt;
  const localLine = useLocalLines(listedLines, fetchedAt, (entry) => entry.id === id).find(
    (line) => line.id === id,
  );
  const lineQuery = useLine(localLine ? null : id);
  return (
    <QueryState query={{ ...lineQuery, data: localLine ?? lineQuery.data }}>
      {(line) => <LineContent key={id} line={line} />}
    </QueryState>
  );
}
