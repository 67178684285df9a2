import type { Topic } from '@parvis/core/api/socket';
import type {
  Answer,
  NewAnswer,
  NewSurvey,
  Question,
  Survey,
  SurveyChanges,
  SurveyResults,
  SurveySummary,
} from '@parvis/core/api/surveys';
import type { SurveyStatus } from '@parvis/core/rules/surveys';
import { invalidateTopics } from '../lib/queryCache';
import { useSession } from '../lib/session';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['surveys'];
const answerPageSize = 10;

export function useSurveys(status: SurveyStatus): ListQuery<SurveySummary> {
  return useApiList('GET /surveys', { query: { status } }, { topics });
}

export function useSurvey(id: string): ItemQuery<Survey> {
  return useApiQuery('GET /surveys/:id', { params: { id } }, { topics });
}

export function useSurveyResults(id: string): ItemQuery<SurveyResults> {
  return useApiQuery('GET /surveys/:id/results', { params: { id } }, { topics });
}

export function useAnswers(question: Question): ListQuery<Answer> {
  const params = { id: question.surveyId, questionId: question.id };
  return useApiList(
    'GET /surveys/:id/questions/:questionId/answers',
    { params, query: { limit: answerPageSize } },
    { topics },
  );
}

/** Returns a function that refetches a survey together with its results and answers. */
export function useSurveyRefresh(): () => Promise<void> {
  const { queryClient } = useSession();
  return () => invalidateTopics(queryClient, topics);
}

type SurveyCommands = {
  createSurvey: (survey: NewSurvey) => Promise<unknown>;
  updateSurvey: (id: string, changes: SurveyChanges) => Promise<unknown>;
  deleteSurvey: (id: string) => Promise<unknown>;
  openSurvey: (id: string) => Promise<unknown>;
  closeSurvey: (id: string) => Promise<unknown>;
  submitAnswers: (id: string, answers: NewAnswer[]) => Promise<unknown>;
};

export function useSurveyCommands(): SurveyCommands {
  const write = useApiWriter(topics);
  return {
    createSurvey: (body) => write('POST /surveys', { body }),
    updateSurvey: (id, body) => write('PATCH /surveys/:id', { params: { id }, body }),
    deleteSurvey: (id) => write('DELETE /surveys/:id', { params: { id } }),
    openSurvey: (id) => write('POST /surveys/:id/open', { params: { id } }),
    closeSurvey: (id) => write('POST /surveys/:id/close', { params: { id } }),
    submitAnswers: (id, answers) => write('POST /surveys/:id/answers', { params: { id }, body: { answers } }),
  };
}
