import { randomUUID } from 'node:crypto';
import type { NewSurvey, Survey, SurveyChanges } from '@parvis/core/api/surveys';
import {
  getSurveyPhase,
  listLockedFields,
  type QuestionFields,
  validateHasQuestions,
  validateSurveyWindow,
} from '@parvis/core/rules/surveys';
import { createEmptyTally } from '@parvis/core/rules/surveyTallies';
import type { UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { listHrUserIds } from '../people/directory';
import { announceDueSurveys } from './announcements';
import { getSurvey, listQuestionRows, lockSurveyForAction } from './queries';

async function publishToHr(context: UserContext): Promise<void> {
  publishChange(context, await listHrUserIds(context), ['surveys']);
}

async function replaceQuestions(
  { db }: UserContext,
  surveyId: string,
  questions: QuestionFields[],
): Promise<void> {
  await db.deleteFrom('surveyQuestions').where('surveyId', '=', surveyId).execute();
  if (questions.length === 0) return;
  const rows = questions.map((question, position) => {
    const tally = createEmptyTally(question);
    return { ...question, surveyId, position, tally, snapshot: tally };
  });
  await db.insertInto('surveyQuestions').values(rows).execute();
}

export async function createSurvey(
  context: UserContext,
  { id = randomUUID(), questions, ...fields }: NewSurvey,
): Promise<Survey> {
  const { db, actor, now } = context;
  if (await isRepeatedCreate(context, 'surveys', 'createdBy', id)) return getSurvey(context, id);
  assertValid(validateSurveyWindow(fields.opensAt, fields.closesAt, now), { field: 'closesAt' });
  await db
    .insertInto('surveys')
    .values({ ...fields, id, createdBy: actor.id })
    .execute();
  await replaceQuestions(context, id, questions);
  await publishToHr(context);
  return getSurvey(context, id);
}

export async function updateSurvey(
  context: UserContext,
  id: string,
  changes: SurveyChanges,
): Promise<Survey> {
  const { db, now } = context;
  const survey = await lockSurveyForAction(context, id, 'edit');
  const phase = getSurveyPhase(survey, now);
  const lockedField = listLockedFields(phase).find((field) => changes[field] !== undefined);
  if (lockedField) throw new ApiError('survey_field_locked', {}, { field: lockedField });

  const { title, description, opensAt, closesAt, anonymous } = { ...survey, ...changes };
  assertValid(validateSurveyWindow(opensAt, closesAt, now), { field: 'closesAt' });
  await db
    .updateTable('surveys')
    .set({ title, description, opensAt, closesAt, anonymous })
    .where('id', '=', id)
    .execute();
  if (changes.questions) await replaceQuestions(context, id, changes.questions);
  if (phase === 'scheduled') await announceDueSurveys(context);

  if (phase === 'open') publishChange(context, 'company', ['surveys']);
  else await publishToHr(context);
  return getSurvey(context, id);
}

export async function deleteSurvey(context: UserContext, id: string): Promise<void> {
  await lockSurveyForAction(context, id, 'delete');
  await context.db.deleteFrom('surveys').where('id', '=', id).execute();
  await publishToHr(context);
}

export async function openSurvey(context: UserContext, id: string): Promise<Survey> {
  const { opensAt, closesAt } = await lockSurveyForAction(context, id, 'open');
  assertValid(validateHasQuestions((await listQuestionRows(context, id)).length), { field: 'questions' });
  assertValid(validateSurveyWindow(opensAt, closesAt, context.now), { field: 'closesAt' });
  await context.db.updateTable('surveys').set({ status: 'open' }).where('id', '=', id).execute();
  await announceDueSurveys(context);
  await publishToHr(context);
  return getSurvey(context, id);
}

export async function closeSurvey(context: UserContext, id: string): Promise<Survey> {
  await lockSurveyForAction(context, id, 'close');
  await context.db
    .updateTable('surveys')
    .set({ status: 'closed', closesAt: context.now })
    .where('id', '=', id)
    .execute();
  publishChange(context, 'company', ['surveys']);
  return getSurvey(context, id);
}
