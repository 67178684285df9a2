import type { Page, PageQuery } from '@parvis/core/api/schemas';
import type { Answer, SurveyResults } from '@parvis/core/api/surveys';
import { getSurveyPhase } from '@parvis/core/rules/surveys';
import {
  anonymousGroupSize,
  getSnapshotParticipantCount,
  type Tally,
} from '@parvis/core/rules/surveyTallies';
import type { UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import { toPerson } from '../people/directory';
import { getSurveyRow, listQuestionRows, type QuestionRow, type SurveyRow, toQuestion } from './queries';

function usesSnapshot(survey: SurveyRow, now: Date): boolean {
  return survey.anonymous && getSurveyPhase(survey, now) !== 'closed';
}

/** Returns `null` when the question has too few anonymous answers to show. */
function getVisibleTally(survey: SurveyRow, question: QuestionRow, now: Date): Tally | null {
  const tally = usesSnapshot(survey, now) ? question.snapshot : question.tally;
  return survey.anonymous && tally.answerCount < anonymousGroupSize ? null : tally;
}

export async function getSurveyResults(context: UserContext, id: string): Promise<SurveyResults> {
  const survey = await getSurveyRow(context, id);
  const questions = await listQuestionRows(context, id);
  const snapshot = usesSnapshot(survey, context.now);
  const participantCount = snapshot
    ? getSnapshotParticipantCount(survey.participantCount)
    : survey.participantCount;
  return {
    participantCount,
    // People who joined after the announcement can answer too.
    invitedCount: Math.max(survey.invitedCount, participantCount),
    snapshot,
    questions: questions.map((question) => ({
      ...toQuestion(question),
      tally: getVisibleTally(survey, question, context.now),
    })),
  };
}

export async function listAnswers(
  context: UserContext,
  surveyId: string,
  questionId: string,
  pageQuery: PageQuery,
): Promise<Page<Answer>> {
  const { db, now } = context;
  const survey = await getSurveyRow(context, surveyId);
  const question = (await listQuestionRows(context, surveyId)).find(({ id }) => id === questionId);
  if (!question) throw createNotFoundError();
  const isListable =
    !survey.anonymous || (question.kind === 'text' && getVisibleTally(survey, question, now) !== null);
  if (!isListable) return { items: [], nextCursor: null };

  const query = db
    .selectFrom('surveyAnswers as answer')
    .leftJoin('users', 'users.id', 'answer.userId')
    .select(['answer.value', 'answer.userId', 'users.name', 'users.photoId'])
    .where('answer.questionId', '=', questionId)
    .$if(usesSnapshot(survey, now), (builder) => builder.where('answer.withheld', 'is', false));
  const page = await fetchPage(query, pageQuery, { columns: ['answer.id'], direction: 'asc' });
  return mapPage(page, ({ value, userId, name, photoId }) => ({
    value,
    author: userId !== null && name !== null ? toPerson(userId, name, photoId) : null,
  }));
}
