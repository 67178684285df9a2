import type { AnswerValue } from '@parvis/core/rules/surveys';
import { addToTally, createEmptyTally, type Tally } from '@parvis/core/rules/surveyTallies';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { QuestionRow } from './queries';

function subtractAnswer(question: QuestionRow, value: AnswerValue): Tally {
  const answerTally = addToTally(createEmptyTally(question), question, value);
  return {
    answerCount: question.tally.answerCount - 1,
    choiceCounts: question.tally.choiceCounts.map(
      (count, index) => count - (answerTally.choiceCounts[index] ?? 0),
    ),
  };
}

/** Anonymous answers cannot be found, so they stay, and so does their survey's participant count. */
export async function eraseSurveyAnswers({ db }: Context, userId: string): Promise<void> {
  // The update also takes the lock that guards each survey's tallies.
  await sql`
    with deleted as (delete from survey_participants where user_id = ${userId} returning survey_id)
    update surveys set participant_count = participant_count - 1
    from deleted where surveys.id = survey_id and not anonymous`.execute(db);

  const { rows } = await sql<QuestionRow & { value: AnswerValue }>`
    with deleted as (delete from survey_answers where user_id = ${userId} returning question_id, value)
    select survey_questions.*, value from deleted join survey_questions on id = question_id`.execute(db);
  const updates = rows.map(({ value, ...question }) => ({
    id: question.id,
    tally: subtractAnswer(question, value),
  }));
  await sql`
    update survey_questions set tally = updated.tally, snapshot = updated.tally
    from jsonb_to_recordset(${JSON.stringify(updates)}) as updated(id uuid, tally jsonb)
    where survey_questions.id = updated.id`.execute(db);
}
