import type { Page, PageQuery } from '@parvis/core/api/schemas';
import type { Question, Survey, SurveySummary } from '@parvis/core/api/surveys';
import {
  getSurveyPhase,
  listSurveyActions,
  type SurveyAction,
  type SurveyStatus,
  validateSurveyAction,
} from '@parvis/core/rules/surveys';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { assertValid, createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';

const homeSurveyCount = 3;

export type SurveyRow = Selectable<Tables['surveys']>;
export type QuestionRow = Selectable<Tables['surveyQuestions']>;

type SummaryRow = SurveyRow & Pick<SurveySummary, 'answered' | 'questionCount'>;

function selectVisibleSurveys({ db, actor }: UserContext): SelectQueryBuilder<Tables, 'surveys', SurveyRow> {
  const query = db.selectFrom('surveys').selectAll();
  return actor.role === 'hr' ? query : query.where(sql<boolean>`status <> 'draft'`);
}

function hasParticipant(userId: string): RawBuilder<boolean> {
  return sql`exists (select from survey_participants where survey_id = surveys.id and user_id = ${userId})`;
}

function selectSummaries(context: UserContext): SelectQueryBuilder<Tables, 'surveys', SummaryRow> {
  return selectVisibleSurveys(context).select([
    hasParticipant(context.actor.id).as('answered'),
    sql<number>`(select count(*) from survey_questions where survey_id = surveys.id)`.as('questionCount'),
  ]);
}

function toSurveySummary(row: SummaryRow, now: Date): SurveySummary {
  const { id, title, opensAt, closesAt, anonymous, questionCount, answered } = row;
  const phase = getSurveyPhase(row, now);
  const status = phase === 'scheduled' ? 'open' : phase;
  return { id, title, opensAt, closesAt, anonymous, status, phase, questionCount, answered };
}

export function toQuestion({ id, surveyId, kind, label, options, required }: QuestionRow): Question {
  return { id, surveyId, kind, label, options, required };
}

export function listQuestionRows({ db }: Context, surveyId: string): Promise<QuestionRow[]> {
  return db
    .selectFrom('surveyQuestions')
    .selectAll()
    .where('surveyId', '=', surveyId)
    .orderBy('position')
    .execute();
}

export function getSurveyRow(context: UserContext, id: string): Promise<SurveyRow> {
  return selectVisibleSurveys(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

/** Every change to a survey, its questions or its answers holds this lock. */
export async function lockSurveyForAction(
  context: UserContext,
  id: string,
  action: SurveyAction,
): Promise<SurveyRow> {
  const survey = await selectVisibleSurveys(context)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  assertValid(validateSurveyAction(action, getSurveyPhase(survey, context.now)));
  return survey;
}

export async function getSurvey(context: UserContext, id: string): Promise<Survey> {
  const row = await selectSummaries(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  const summary = toSurveySummary(row, context.now);
  return {
    ...summary,
    description: row.description,
    questions: (await listQuestionRows(context, id)).map(toQuestion),
    actions: listSurveyActions(summary.phase, row.answered, context.actor.role),
  };
}

// Closing a survey early moves closes_at to that moment, so the date alone identifies closed surveys.
function getStatusCondition(status: SurveyStatus, now: Date): RawBuilder<boolean> {
  if (status === 'draft') return sql`status = 'draft'`;
  return status === 'open'
    ? sql`status = 'open' and closes_at > ${now}`
    : sql`status <> 'draft' and closes_at <= ${now}`;
}

export async function listSurveys(
  context: UserContext,
  { status, ...pageQuery }: PageQuery & { status: SurveyStatus },
): Promise<Page<SurveySummary>> {
  const { actor, now } = context;
  const query = selectSummaries(context)
    .where(getStatusCondition(status, now))
    .$if(actor.role !== 'hr', (builder) => builder.where('opensAt', '<=', now.toISOString()));
  const page = await fetchPage(query, pageQuery, {
    columns: ['closesAt', 'id'],
    direction: status === 'closed' ? 'desc' : 'asc',
  });
  return mapPage(page, (row) => toSurveySummary(row, now));
}

/** Returns up to three surveys that the actor can still answer, the first to close first. */
export async function listOpenSurveys(context: UserContext): Promise<SurveySummary[]> {
  const { actor, now } = context;
  const rows = await selectSummaries(context)
    .where(getStatusCondition('open', now))
    .where('opensAt', '<=', now.toISOString())
    .where((eb) => eb.not(hasParticipant(actor.id)))
    .orderBy('closesAt')
    .orderBy('id')
    .limit(sql.lit(homeSurveyCount))
    .execute();
  return rows.map((row) => toSurveySummary(row, now));
}
