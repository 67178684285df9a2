import type { Survey } from '@parvis/core/api/surveys';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { useFormatters } from '../../../lib/formatters';
import { useSurvey } from '../../../services/surveys';
import { DetailHead } from '../../../templates/DetailHead';
import { ScrollPage } from '../../../templates/ScrollPage';
import { Questionnaire } from './Questionnaire';

/** Says why `survey` takes no answers from this user. */
function ParticipationState({ survey }: { survey: Survey }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (survey.answered) {
    const message = survey.anonymous
      ? t('Your answers were saved without your name.')
      : t('Your answers were sent to HR.');
    return <EmptyState icon={CircleCheck} title={t('Thank you for taking part')} message={message} />;
  }
  if (survey.phase === 'closed') {
    const message = t('It took answers until {{date}}.', { date: formatDateTime(survey.closesAt) });
    return <EmptyState icon={Lock} title={t('This survey is closed')} message={message} />;
  }
  return (
    <EmptyState
      icon={Clock}
      title={t('This survey is not open yet')}
      message={t('Everyone is notified when a survey opens.')}
    />
  );
}

type Props = { id: string };

export function AnswerSurveyScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSurvey(id);
  return (
    <QueryState query={query}>
      {(survey) =>
        survey.actions.includes('answer') ? (
          <Questionnaire key={id} survey={survey} />
        ) : (
          <ScrollPage
            onRefresh={query.refetch}
            actions={[{ label: t('Done'), worksOffline: true, run: () => navigation.goBack() }]}
          >
            <DetailHead title={survey.title}>
              <ParticipationState survey={survey} />
            </DetailHead>
          </ScrollPage>
        )
      }
    </QueryState>
  );
}
