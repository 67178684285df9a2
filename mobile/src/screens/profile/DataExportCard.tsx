import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useDataExporter } from '../../services/privacy';

export function DataExportCard(): ReactNode {
  const { t } = useTranslation();
  const exportData = useDataExporter();
  return (
    <SectionCard title={t('Your data')}>
      <Text color="secondaryText">
        {t(
          'Get a copy of what Parvis holds about you, with your receipts and photos. It includes your salary, so keep it somewhere safe.',
        )}
      </Text>
      <ActionBar
        actions={[{ label: t('Download my data'), icon: Download, variant: 'secondary', run: exportData }]}
      />
    </SectionCard>
  );
}
