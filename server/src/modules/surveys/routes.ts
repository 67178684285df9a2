import type { surveyEndpoints } from '@parvis/core/api/surveys';
import type { Routes } from '../../platform/http/routeTypes';
import { getSurvey, listSurveys } from './queries';
import { getSurveyResults, listAnswers } from './results';
import { submitAnswers } from './submissions';
import { closeSurvey, createSurvey, deleteSurvey, openSurvey, updateSurvey } from './surveys';

export const surveyRoutes: Routes<typeof surveyEndpoints> = {
  'GET /surveys': (context, { query }) => listSurveys(context, query),
  'POST /surveys': (context, { body }) => createSurvey(context, body),
  'GET /surveys/:id': (context, { params }) => getSurvey(context, params.id),
  'PATCH /surveys/:id': (context, { params, body }) => updateSurvey(context, params.id, body),
  'DELETE /surveys/:id': (context, { params }) => deleteSurvey(context, params.id),
  'POST /surveys/:id/open': (context, { params }) => openSurvey(context, params.id),
  'POST /surveys/:id/close': (context, { params }) => closeSurvey(context, params.id),
  'POST /surveys/:id/answers': (context, { params, body }) => submitAnswers(context, params.id, body.answers),
  'GET /surveys/:id/results': (context, { params }) => getSurveyResults(context, params.id),
  'GET /surveys/:id/questions/:questionId/answers': (context, { params, query }) =>
    listAnswers(context, params.id, params.questionId, query),
};
