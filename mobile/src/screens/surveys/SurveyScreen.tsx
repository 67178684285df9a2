import type { Survey } from '@parvis/core/api/surveys';
import { useNavigation } from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../components/ActionBar';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Flex';
import { QueryState } from '../../components/QueryState';
import { SectionTitle } from '../../components/SectionCard';
import { SurveyStatusPill } from '../../components/surveys/SurveyStatusPill';
import { useProfile } from '../../context/ProfileContext';
import { useHeaderAction } from '../../layout/headerOptions';
import { useFormatters } from '../../lib/formatters';
import { useSurvey, useSurveyCommands, useSurveyRefresh } from '../../services/surveys';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';
import { AnswerSurveyScreen } from './answering/AnswerSurveyScreen';
import { QuestionCard } from './QuestionCard';
import { ResultsSection } from './results/ResultsSection';

function useSurveyActions({ id, actions, opensAt }: Survey): Actions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { deleteSurvey, openSurvey, closeSurvey } = useSurveyCommands();
  const openingTexts = isFuture(opensAt)
    ? {
        label: t('Schedule the survey'),
        confirmation: {
          title: t('Schedule this survey?'),
          message: t('Everyone is notified on {{date}}. Its questions and anonymity can no longer change.', {
            date: formatDateTime(opensAt),
          }),
        },
      }
    : {
        label: t('Open the survey'),
        confirmation: {
          title: t('Open this survey?'),
          message: t('Everyone is notified now. Its questions and anonymity can no longer change.'),
        },
      };
  return [
    actions.includes('delete') && {
      label: t('Delete'),
      variant: 'danger',
      confirmation: { title: t('Delete this survey?'), message: t('This cannot be undone.') },
      run: () => deleteSurvey(id).then(() => navigation.goBack()),
    },
    actions.includes('open') && { ...openingTexts, run: () => openSurvey(id) },
    actions.includes('close') && {
      label: t('Close the survey'),
      variant: 'secondary',
      confirmation: {
        title: t('Close this survey?'),
        message: t('Nobody else can answer, and it cannot be opened again.'),
      },
      run: () => closeSurvey(id),
    },
    actions.includes('answer') && {
      label: t('Take part'),
      worksOffline: true,
      run: () => navigation.navigate('AnswerSurvey', { id }),
    },
  ];
}

function SurveyOverview({ survey }: { survey: Survey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const refreshSurveys = useSurveyRefresh();
  const actions = useSurveyActions(survey);
  const { id, phase, questions } = survey;

  useHeaderAction(
    survey.actions.includes('edit')
      ? { icon: Pencil, label: t('Edit survey'), onPress: () => navigation.navigate('EditSurvey', { id }) }
      : null,
  );

  return (
    <ScrollPage onRefresh={refreshSurveys} actions={actions}>
      <DetailHead
        title={survey.title}
        caption={survey.description || undefined}
        status={<SurveyStatusPill survey={survey} />}
      >
        <Column gap="sm">
          <DetailRow label={t('Opening date')} value={formatDateTime(survey.opensAt)} />
          <DetailRow label={t('Closing date')} value={formatDateTime(survey.closesAt)} />
          <DetailRow
            label={t('Participation')}
            value={survey.anonymous ? t('Anonymous') : t('Not anonymous')}
          />
        </Column>
      </DetailHead>
      {phase === 'open' || phase === 'closed' ? (
        <ResultsSection survey={survey} />
      ) : (
        <>
          <SectionTitle title={t('{{count}} questions', { count: questions.length })} />
          <Column gap="sm">
            {questions.map((question, index) => (
              <QuestionCard key={question.id} question={question} index={index} />
            ))}
          </Column>
        </>
      )}
    </ScrollPage>
  );
}

type Props = { id: string };

/** HR gets the survey's settings and results; everyone else gets its questions. */
export function SurveyScreen({ id }: Props): ReactNode {
  const query = useSurvey(id);
  if (useProfile().role !== 'hr') return <AnswerSurveyScreen id={id} />;
  return <QueryState query={query}>{(survey) => <SurveyOverview survey={survey} />}</QueryState>;
}
