import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { labelByRole } from '../../config/people';
import { useProfile } from '../../context/ProfileContext';
import { useIsWide } from '../../lib/layout';

export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, role, company } = useProfile();
  const isWide = useIsWide();
  const Container = isWide ? Row : Column;
  return (
    <Container gap="md">
      <Column gap="xs" grow={isWide}>
        <Text variant="eyebrow" color="primaryText">
          {t(labelByRole[role])} · {company.name}
        </Text>
        <Text role="heading" aria-level={2} variant="greeting">
          {t('Hello, {{name}}', { name })}
        </Text>
      </Column>
      <Button icon={Plus} label={t('New expense')} onPress={() => navigation.navigate('NewExpense')} />
    </Container>
  );
}
