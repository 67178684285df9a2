import ListChecks from 'lucide-react-native/icons/list-checks';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/surveys')> {
  return import('../../screens/surveys');
}

export const surveyScreens = {
  Surveys: {
    path: 'surveys',
    title: 'Surveys',
    component: loadLazily(importArea, 'SurveysScreen'),
    menu: { icon: ListChecks, order: 80 },
  },
  NewSurvey: {
    path: 'surveys/new',
    title: 'New survey',
    component: loadLazily(importArea, 'NewSurveyScreen'),
    access: 'hr',
  },
  Survey: { path: 'surveys/:id', title: 'Survey', component: loadLazily(importArea, 'SurveyScreen') },
  AnswerSurvey: {
    path: 'surveys/:id/answer',
    title: 'Survey',
    component: loadLazily(importArea, 'AnswerSurveyScreen'),
  },
  EditSurvey: {
    path: 'surveys/:id/edit',
    title: 'Edit survey',
    component: loadLazily(importArea, 'EditSurveyScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
