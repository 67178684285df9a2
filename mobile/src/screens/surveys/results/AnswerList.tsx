import type { Question } from '@parvis/core/api/surveys';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Flex';
import { NextPageState } from '../../../components/NextPageState';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { createStyleHook } from '../../../context/PreferencesContext';
import { useAnswers } from '../../../services/surveys';
import { radius } from '../../../theme';

type Props = { question: Question };

export function AnswerList({ question }: Props): ReactNode {
  const styles = useStyles();
  const query = useAnswers(question);
  return (
    <QueryState query={query}>
      {(answers) => (
        <Column gap="sm">
          {answers.map(({ author, value }, index) => (
            <Column key={index} gap="sm" style={styles.answer}>
              {author && (
                <Row>
                  <Avatar person={author} size={28} />
                  <Text variant="strong">{author.name}</Text>
                </Row>
              )}
              <Text selectable>{[value].flat().join(' · ')}</Text>
            </Column>
          ))}
          <NextPageState query={query} />
        </Column>
      )}
    </QueryState>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({ answer: { padding: 12, borderRadius: radius.md, backgroundColor: colors.background } }),
);
