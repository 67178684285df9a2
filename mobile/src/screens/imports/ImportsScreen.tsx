import { importKinds } from '@parvis/core/rules/imports';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/IconRow';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { configByImportKind } from '../../config/imports';
import { ScrollPage } from '../../templates/ScrollPage';

export function ImportsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollPage>
      <SectionCard title={t('What would you like to import?')}>
        <Text color="secondaryText">
          {t('Bring a CSV or Excel file. You see what will change before anything is saved.')}
        </Text>
        {importKinds.map((kind) => {
          const { title, summary, icon, color } = configByImportKind[kind];
          return (
            <IconRow
              key={kind}
              icon={icon}
              color={color}
              title={t(title)}
              caption={t(summary)}
              onPress={() => navigation.navigate('Import', { kind })}
            />
          );
        })}
      </SectionCard>
    </ScrollPage>
  );
}
