import { getPlainDate } from '@parvis/core/rules/dates';
import { getSurveyPhase } from '@parvis/core/rules/surveys';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { publishChange } from '../../platform/realtime/rooms';
import { notifyCompany } from '../notifications/broadcasts';

/** Notifies the company, once, of each opened survey whose `opensAt` has passed, and records the headcount. */
export async function announceDueSurveys(context: Context): Promise<void> {
  const { db, company, now } = context;
  // Waiting for a locked survey could deadlock with its holder; the next run announces it instead.
  const dueSurveyIds = db
    .selectFrom('surveys')
    .select('id')
    .where(sql<boolean>`status <> 'draft' and not announced and opens_at <= ${now}`)
    .forUpdate()
    .skipLocked();
  const surveys = await db
    .updateTable('surveys')
    .set({ announced: true, invitedCount: sql`(select count(*) from users where active)` })
    .where('id', 'in', dueSurveyIds)
    .returningAll()
    .execute();

  for (const survey of surveys.filter((row) => getSurveyPhase(row, now) === 'open')) {
    const params = {
      title: survey.title,
      date: { date: getPlainDate(new Date(survey.closesAt), company.timeZone) },
    };
    await notifyCompany(
      context,
      { kind: 'survey_opened', params, targetType: 'survey', targetId: survey.id },
      survey.createdBy,
    );
    publishChange(context, 'company', ['surveys']);
  }
}
