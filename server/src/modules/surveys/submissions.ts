import type { NewAnswer } from '@parvis/core/api/surveys';
import { type AnswerValue, isAnswered, validateAnswer } from '@parvis/core/rules/surveys';
import { addToTally, getSnapshotParticipantCount, isSnapshotDue } from '@parvis/core/rules/surveyTallies';
import { sql } from 'kysely';
import type { UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { ApiError, assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { listHrUserIds } from '../people/directory';
import { listQuestionRows, lockSurveyForAction, type QuestionRow, type SurveyRow } from './queries';

/** `value` is `null` when the question was skipped. */
type QuestionAnswer = { question: QuestionRow; value: AnswerValue | null };

/** Validates `answers` and returns one entry for each of `questions`. */
function matchAnswers(questions: QuestionRow[], answers: NewAnswer[]): QuestionAnswer[] {
  const valueByQuestionId = new Map(answers.map(({ questionId, value }) => [questionId, value]));
  const hasUnknownOrRepeatedId =
    questions.filter(({ id }) => valueByQuestionId.has(id)).length < answers.length;
  if (hasUnknownOrRepeatedId) throw new ApiError('survey_answer_invalid');

  return questions.map((question) => {
    const value = valueByQuestionId.get(question.id);
    assertValid(validateAnswer(question, value), { ids: [question.id] });
    return { question, value: isAnswered(value) ? value : null };
  });
}

/** Returns the new participant count. */
async function addParticipant({ db, actor }: UserContext, survey: SurveyRow): Promise<number> {
  await db
    .insertInto('surveyParticipants')
    .values({ surveyId: survey.id, userId: actor.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirstOrThrow(() => new ApiError('survey_already_answered'));
  const participantCount = survey.participantCount + 1;
  await db.updateTable('surveys').set({ participantCount }).where('id', '=', survey.id).execute();
  return participantCount;
}

async function insertAnswers(
  { db, actor }: UserContext,
  { anonymous }: SurveyRow,
  answers: QuestionAnswer[],
): Promise<void> {
  const rows = answers
    .filter(({ value }) => value !== null)
    .map(({ question, value }) => ({
      questionId: question.id,
      userId: anonymous ? null : actor.id,
      value: JSON.stringify(value),
      withheld: anonymous && question.kind === 'text',
    }));
  if (rows.length > 0) await db.insertInto('surveyAnswers').values(rows).execute();
}

/** Counts `answers`, advances the snapshots that are due and releases the free texts that they cover. */
async function updateTallies(
  { db }: UserContext,
  surveyId: string,
  answers: QuestionAnswer[],
  participantCount: number,
): Promise<void> {
  const updates = answers.map(({ question, value }) => {
    const tally = value === null ? question.tally : addToTally(question.tally, question, value);
    const isDue = isSnapshotDue(participantCount, tally, question.snapshot);
    return { id: question.id, tally, snapshot: isDue ? tally : question.snapshot, isDue };
  });
  await sql`
    update survey_questions set tally = updated.tally, snapshot = updated.snapshot
    from jsonb_to_recordset(${JSON.stringify(updates)}) as updated(id uuid, tally jsonb, snapshot jsonb)
    where survey_id = ${surveyId} and survey_questions.id = updated.id`.execute(db);

  const dueQuestionIds = updates.filter(({ isDue }) => isDue).map(({ id }) => id);
  if (dueQuestionIds.length === 0) return;
  await db
    .updateTable('surveyAnswers')
    .set({ withheld: false })
    .where(isAnyOf('questionId', dueQuestionIds))
    .where(sql<boolean>`withheld`)
    .execute();
}

export async function submitAnswers(
  context: UserContext,
  surveyId: string,
  newAnswers: NewAnswer[],
): Promise<void> {
  const survey = await lockSurveyForAction(context, surveyId, 'answer');
  const participantCount = await addParticipant(context, survey);
  const answers = matchAnswers(await listQuestionRows(context, surveyId), newAnswers);
  await insertAnswers(context, survey, answers);
  await updateTallies(context, surveyId, answers, participantCount);

  // Between two snapshots, an event would tell HR the moment at which someone answered anonymously.
  const haveResultsChanged =
    !survey.anonymous || getSnapshotParticipantCount(participantCount) === participantCount;
  const hrUserIds = haveResultsChanged ? await listHrUserIds(context) : [];
  publishChange(context, [context.actor.id, ...hrUserIds], ['surveys']);
}
