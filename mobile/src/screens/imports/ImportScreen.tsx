import type { ImportResult } from '@parvis/core/api/imports';
import { type ImportKind, importKinds, importLimits, importOutcomes } from '@parvis/core/rules/imports';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { DetailRow } from '../../components/DetailRow';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { configByImportKind, configByImportOutcome } from '../../config/imports';
import { pickDocuments } from '../../lib/filePickers';
import { useFormatters } from '../../lib/formatters';
import type { LocalFile } from '../../lib/localFile';
import { useFileDownloader } from '../../services/files';
import { ScrollPage } from '../../templates/ScrollPage';
import { ImportPreview } from './ImportPreview';
import { ImportsScreen } from './ImportsScreen';

function ImportIntro({ kind, onChooseFile }: { kind: ImportKind; onChooseFile: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const downloadFile = useFileDownloader();
  const { title, summary, help, icon, color } = configByImportKind[kind];
  const templates = [
    { format: 'xlsx', label: 'Excel' },
    { format: 'csv', label: 'CSV' },
  ];
  return (
    <ScrollPage actions={[{ label: t('Choose a file'), icon: FileUp, run: onChooseFile }]}>
      <SectionCard>
        <IconRow icon={icon} color={color} title={t(title)} caption={t(summary)} />
        <Text color="secondaryText">{t(help)}</Text>
        <Text variant="caption" color="mutedText">
          {t('CSV or XLSX, up to {{megabytes}} MB and {{rowCount}} rows', {
            megabytes: importLimits.megabytes,
            rowCount: formatNumber(importLimits.rows),
          })}
        </Text>
      </SectionCard>
      <SectionCard title={t('No file yet?')}>
        <Text color="secondaryText">{t('Download a template and fill it in.')}</Text>
        <ActionBar
          actions={templates.map(({ format, label }) => ({
            label,
            icon: Download,
            variant: 'secondary',
            run: () => downloadFile(`/imports/${kind}/template?format=${format}`, `${t(title)}.${format}`),
          }))}
        />
      </SectionCard>
    </ScrollPage>
  );
}

type SummaryProps = { kind: ImportKind; result: ImportResult; onChooseFile: () => unknown };

function ImportSummary({ kind, result: { counts }, onChooseFile }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { formatNumber } = useFormatters();
  const hasNewPeople = kind === 'people' && counts.created > 0;
  return (
    <ScrollPage
      actions={[
        { label: t('Another file'), variant: 'secondary', run: onChooseFile },
        hasNewPeople
          ? {
              label: t('Go to People'),
              worksOffline: true,
              run: () => navigation.popTo('Main', { screen: 'People' }),
            }
          : { label: t('Done'), worksOffline: true, run: () => navigation.goBack() },
      ]}
    >
      <SectionCard>
        <IconRow
          icon={CircleCheck}
          color="success"
          title={t('Import complete')}
          caption={t(configByImportKind[kind].title)}
        />
        {importOutcomes
          .filter((outcome) => counts[outcome] > 0)
          .map((outcome) => (
            <DetailRow
              key={outcome}
              label={t(configByImportOutcome[outcome].label)}
              value={formatNumber(counts[outcome])}
            />
          ))}
      </SectionCard>
      {hasNewPeople && (
        <Notice
          message={t('No e-mail has been sent. Invite everyone at once from People when you are ready.')}
        />
      )}
    </ScrollPage>
  );
}

type Props = { kind: ImportKind };

export function ImportScreen({ kind }: Props): ReactNode {
  const [{ file, result }, setStep] = useState<{ file?: LocalFile; result?: ImportResult }>({});

  async function chooseFile(): Promise<void> {
    // Android's providers report a CSV file under many types, so the server decides from its bytes.
    const [pickedFile] = await pickDocuments(['*/*']);
    if (pickedFile) setStep({ file: pickedFile });
  }

  if (!importKinds.includes(kind)) return <ImportsScreen />;
  if (result) return <ImportSummary kind={kind} result={result} onChooseFile={chooseFile} />;
  if (!file) return <ImportIntro kind={kind} onChooseFile={chooseFile} />;
  return (
    <ImportPreview
      key={file.id}
      kind={kind}
      file={file}
      onChooseFile={chooseFile}
      onImported={(importResult) => setStep({ result: importResult })}
    />
  );
}
