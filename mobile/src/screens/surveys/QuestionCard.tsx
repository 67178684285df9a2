import type { QuestionFields } from '@parvis/core/rules/surveys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { labelByQuestionKind } from '../../config/surveys';

type Props = { question: QuestionFields; index: number; onPress?: () => void; trailing?: ReactNode };

export function QuestionCard({ question, index, onPress, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, label, options, required } = question;
  return (
    <ListCard onPress={onPress} trailing={trailing}>
      <Text
        variant="caption"
        color="mutedText"
      >{`${t(labelByQuestionKind[kind])} · ${required ? t('Required') : t('Optional')}`}</Text>
      <Text variant="strong">{`${index + 1}. ${label}`}</Text>
      {options.length > 0 && <Text color="secondaryText">{options.join(' · ')}</Text>}
    </ListCard>
  );
}
