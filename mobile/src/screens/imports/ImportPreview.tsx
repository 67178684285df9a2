import type { ImportResult } from '@parvis/core/api/imports';
import type { ImportKind } from '@parvis/core/rules/imports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ProgressTrack } from '../../charts/ProgressTrack';
import { DetailRow } from '../../components/DetailRow';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { configByImportKind } from '../../config/imports';
import { useFormatters } from '../../lib/formatters';
import type { LocalFile } from '../../lib/localFile';
import { RequestError } from '../../lib/requestError';
import { type ImportChoices, useImportPreview, useImportRunner } from '../../services/imports';
import { FormPage } from '../../templates/FormPage';
import { MappingCard } from './MappingCard';
import { PreviewRows } from './PreviewRows';
import { QuestionsCard } from './QuestionsCard';

function PreviewStatus({ preview: { errors, counts, questions } }: { preview: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const fileError = errors.find(({ row }) => row === null);
  if (fileError)
    return (
      <Notice
        tone="danger"
        title={fileError.message}
        message={t('Choose the column below, or another file.')}
      />
    );
  if (counts.refused > 0) {
    return (
      <Notice
        tone="danger"
        title={t('{{count}} rows are refused', { count: counts.refused })}
        message={t(
          'Nothing is imported until every row is accepted. Correct the file, or check the columns below.',
        )}
      />
    );
  }
  if (questions.length > 0) return <Notice tone="warning" message={t('Answer below to continue.')} />;
  if (counts.created + counts.changed === 0) return <Notice message={t('This file changes nothing.')} />;
  return <Notice tone="success" message={t('Ready to import. Nothing has been saved yet.')} />;
}

function StatementTotals({
  preview: { rowCount, totalCents, currency },
}: {
  preview: ImportResult;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  if (totalCents === undefined || !currency || rowCount === 0) return null;
  return (
    <>
      <DetailRow label={t('Booked rows')} value={formatNumber(rowCount)} />
      <DetailRow label={t('Total (spending is negative)')} value={formatMoney(totalCents, currency)} />
    </>
  );
}

function isApplicable({ errors, questions, counts }: ImportResult): boolean {
  return errors.length === 0 && questions.length === 0 && counts.created + counts.changed > 0;
}

type Props = {
  kind: ImportKind;
  file: LocalFile;
  onChooseFile: () => unknown;
  onImported: (result: ImportResult) => void;
};

export function ImportPreview({ kind, file, onChooseFile, onImported }: Props): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<ImportChoices>({});
  const query = useImportPreview({ kind, file, choices });
  const { progress, runImport } = useImportRunner();
  const { title, icon, color } = configByImportKind[kind];
  const canImport = query.isSuccess && !query.isPlaceholderData && isApplicable(query.data);

  function handleChange(changes: ImportChoices): void {
    setChoices((current) => ({ ...current, ...changes }));
  }

  function renderPreview(preview: ImportResult): ReactNode {
    if (progress !== null) {
      return (
        <SectionCard title={t('Importing…')}>
          <ProgressTrack label={t('Importing…')} fraction={progress} />
        </SectionCard>
      );
    }
    const props = { kind, preview, choices, onChange: handleChange };
    return (
      <>
        <PreviewStatus preview={preview} />
        <QuestionsCard {...props} />
        <MappingCard {...props} />
        <PreviewRows {...props} />
      </>
    );
  }

  return (
    <FormPage
      isDirty={Object.keys(choices).length > 0}
      actions={[
        { label: t('Another file'), variant: 'secondary', run: onChooseFile },
        {
          label: t('Import'),
          disabled: !canImport,
          run: () => runImport({ kind, file, choices }).then(onImported),
        },
      ]}
    >
      <SectionCard>
        <IconRow
          icon={icon}
          color={color}
          title={file.name}
          caption={t(title)}
          trailing={query.isPlaceholderData && <ActivityIndicator aria-label={t('Updating the preview')} />}
        />
        {query.data && <StatementTotals preview={query.data} />}
      </SectionCard>
      {query.error instanceof RequestError && query.error.kind === 'rejected' ? (
        <Notice tone="danger" message={query.error.message} />
      ) : (
        <QueryState query={query}>{renderPreview}</QueryState>
      )}
    </FormPage>
  );
}
