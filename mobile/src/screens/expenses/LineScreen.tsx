import { type ReactNode, useState } from 'react';
import { QueryState } from '../../components/QueryState';
import { createId } from '../../lib/ids';
import { useLine, useLocalLines, useUnreportedLines } from '../../services/expenseLines';
import { useReport } from '../../services/expenses';
import { LineForm } from './form/LineForm';
import { LineDetail } from './LineDetail';

export function NewLineScreen({ reportId }: { reportId?: string }): ReactNode {
  const [id] = useState(createId);
  return <LineForm id={id} reportId={reportId} />;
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
      {(line) =>
        line.editable ? (
          <LineForm key={id} id={id} line={line} reportId={line.reportId ?? undefined} />
        ) : (
          <LineDetail line={line} />
        )
      }
    </QueryState>
  );
}
