import type { SurveyStatus } from '@parvis/core/rules/surveys';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { SurveyCard } from '../../components/surveys/SurveyCard';
import { useProfile } from '../../context/ProfileContext';
import type { TranslationKey } from '../../i18n';
import { useSurveys } from '../../services/surveys';
import { ListPage } from '../../templates/ListPage';

const emptyMessageByStatus: Record<SurveyStatus, TranslationKey> = {
  open: 'Everyone is notified when a survey opens.',
  draft: 'A new survey stays here until you open it.',
  closed: 'Surveys appear here once they are closed.',
};

type Props = { status?: SurveyStatus };

export function SurveysScreen({ status = 'open' }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSurveys(status);
  const isHr = useProfile().role === 'hr';
  const tabs: Option<SurveyStatus>[] = [
    { value: 'open', label: t('In progress') },
    { value: 'draft', label: t('Drafts') },
    { value: 'closed', label: t('History') },
  ];
  return (
    <ListPage
      query={query}
      items={query.data}
      header={
        <SegmentedControl
          value={status}
          options={tabs.filter(({ value }) => isHr || value !== 'draft')}
          onChange={(value) => navigation.navigate('Main', { screen: 'Surveys', params: { status: value } })}
        />
      }
      renderItem={(survey) => <SurveyCard survey={survey} />}
      empty={{ icon: ListChecks, title: t('No surveys here'), message: t(emptyMessageByStatus[status]) }}
      addButton={
        isHr ? { label: t('New survey'), onPress: () => navigation.navigate('NewSurvey') } : undefined
      }
    />
  );
}
