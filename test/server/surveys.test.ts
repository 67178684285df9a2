import { randomUUID } from 'node:crypto';
import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { listOpenSurveys } from '@parvis/server/modules/surveys/queries';
import { createUserScope } from '@parvis/server/platform/scopes';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';
import {
  closeSurvey,
  createDraftSurvey,
  createOpenSurvey,
  getInstantInDays,
  getResults,
  listAnswers,
  questionByKind,
  submitAnswers,
} from '../support/surveys';

const server = await startSuiteServer();

function updateSurvey(hr, { id }, body) {
  return hr.call('PATCH /surveys/:id', { params: { id }, body });
}

async function listDeliveredNotifications(team) {
  await server.runJobs(team);
  // The first run only starts the broadcast.
  await server.runJobs(team);
  return (await team.employee.call('GET /notifications')).items;
}

describe('building', () => {
  test('a repeated create returns the same survey', async () => {
    const { hr } = await server.seedTeam();
    const survey = await createDraftSurvey(hr, { id: randomUUID() });
    expect(await createDraftSurvey(hr, { id: survey.id })).toEqual(survey);
  });

  test('editing a draft replaces its questions, in order', async () => {
    const { hr } = await server.seedTeam();
    const questions = [questionByKind.text, questionByKind.single];
    expect(await updateSurvey(hr, await createDraftSurvey(hr), { questions })).toMatchObject({ questions });
  });

  test.each([
    ['survey_option_count', 'single', ['Yes']],
    ['survey_options_repeated', 'multi', ['Yes', ' yes']],
    ['survey_options_unexpected', 'scale', ['Low', 'High']],
  ])('%s refuses a %s question with options %j', async (code, kind, options) => {
    const { hr } = await server.seedTeam();
    await expect(
      createDraftSurvey(hr, { questions: [{ ...questionByKind[kind], options }] }),
    ).rejects.toMatchObject({ status: 422, code });
  });

  test('a survey without questions cannot be opened', async () => {
    const { hr } = await server.seedTeam();
    await expect(createOpenSurvey(hr, { questions: [] })).rejects.toMatchObject({ code: 'survey_empty' });
  });

  test.each([
    ['anonymous', false],
    ['questions', [questionByKind.text]],
    ['opensAt', getInstantInDays(1)],
  ])('%s locks at opening', async (field, value) => {
    const { hr } = await server.seedTeam();
    await expect(updateSurvey(hr, await createOpenSurvey(hr), { [field]: value })).rejects.toMatchObject({
      code: 'survey_field_locked',
    });
  });

  test('an open survey cannot be deleted', async () => {
    const { hr } = await server.seedTeam();
    const { id } = await createOpenSurvey(hr);
    await expect(hr.call('DELETE /surveys/:id', { params: { id } })).rejects.toMatchObject({
      code: 'survey_already_opened',
    });
  });

  test('a closed survey cannot be opened again', async () => {
    const { hr } = await server.seedTeam();
    const { id } = await closeSurvey(hr, await createOpenSurvey(hr));
    await expect(hr.call('POST /surveys/:id/open', { params: { id } })).rejects.toMatchObject({
      code: 'survey_closed',
    });
  });

  test('a survey past closesAt cannot be extended', async () => {
    const { hr } = await server.seedTeam();
    const survey = await createOpenSurvey(hr);
    server.clock.advanceTime(8 * millisecondsPerDay);
    await expect(updateSurvey(hr, survey, { closesAt: getInstantInDays(20) })).rejects.toMatchObject({
      code: 'survey_closed',
    });
  });
});

describe('announcing', () => {
  test('opening notifies the company once', async () => {
    const team = await server.seedTeam();
    const { id } = await createOpenSurvey(team.hr);
    expect(await listDeliveredNotifications(team)).toMatchObject([{ targetType: 'survey', targetId: id }]);
  });

  test('a scheduled survey is announced at opensAt', async () => {
    const team = await server.seedTeam();
    await createOpenSurvey(team.hr, { opensAt: getInstantInDays(1) });
    expect(await listDeliveredNotifications(team)).toHaveLength(0);
    server.clock.advanceTime(2 * millisecondsPerDay);
    expect(await listDeliveredNotifications(team)).toHaveLength(1);
  });

  test('a scheduled survey is listed only for HR', async () => {
    const { hr, employee } = await server.seedTeam();
    await createOpenSurvey(hr, { opensAt: getInstantInDays(1) });
    expect((await hr.call('GET /surveys')).items).toMatchObject([{ phase: 'scheduled' }]);
    expect((await employee.call('GET /surveys')).items).toEqual([]);
  });

  test('listOpenSurveys returns only what the actor can still answer', async () => {
    const { hr, employee } = await server.seedTeam();
    const { id } = await createOpenSurvey(hr);
    await submitAnswers(employee, await createOpenSurvey(hr), [3]);
    await closeSurvey(hr, await createOpenSurvey(hr));
    await createOpenSurvey(hr, { opensAt: getInstantInDays(1) });
    expect(
      await createUserScope(server.services, employee.token, 'en').transact(listOpenSurveys),
    ).toMatchObject([{ id }]);
  });
});

describe('answering', () => {
  test('of two simultaneous submissions by one person, one counts', async () => {
    const { hr, employee } = await server.seedTeam();
    const survey = await createOpenSurvey(hr, { anonymous: false });
    const outcomes = await Promise.allSettled([
      submitAnswers(employee, survey, [3]),
      submitAnswers(employee, survey, [4]),
    ]);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['survey_already_answered']);
    expect((await getResults(hr, survey)).participantCount).toBe(1);
  });

  test('answers before opensAt are refused', async () => {
    const { hr, employee } = await server.seedTeam();
    const survey = await createOpenSurvey(hr, { opensAt: getInstantInDays(1) });
    await expect(submitAnswers(employee, survey, [3])).rejects.toMatchObject({
      status: 422,
      code: 'survey_not_open',
    });
  });

  test('answers after closesAt are refused', async () => {
    const { hr, employee } = await server.seedTeam();
    const survey = await createOpenSurvey(hr);
    server.clock.advanceTime(8 * millisecondsPerDay);
    await expect(submitAnswers(employee, survey, [3])).rejects.toMatchObject({
      status: 422,
      code: 'survey_closed',
    });
  });

  test.each([
    ['text', '   ', 'survey_answer_required'],
    ['multi', [], 'survey_answer_required'],
    ['scale', null, 'survey_answer_required'],
    ['scale', 6, 'survey_answer_invalid'],
    ['scale', '3', 'survey_answer_invalid'],
    ['single', 'Moon', 'survey_answer_invalid'],
    ['single', ['Office'], 'survey_answer_invalid'],
    ['multi', ['Bike', 'Bike'], 'survey_answer_invalid'],
    ['text', 3, 'survey_answer_invalid'],
    ['text', 'a\u0000b', 'text_invalid'],
  ])('a required %s question refuses %j', async (kind, value, code) => {
    const { hr, employee } = await server.seedTeam();
    const survey = await createOpenSurvey(hr, { questions: [questionByKind[kind]] });
    await expect(submitAnswers(employee, survey, [value])).rejects.toMatchObject({ status: 422, code });
  });

  test('an answer to another survey’s question is refused', async () => {
    const { hr, employee } = await server.seedTeam();
    const { id } = await createOpenSurvey(hr);
    const { questions } = await createOpenSurvey(hr);
    await expect(submitAnswers(employee, { id, questions }, [3])).rejects.toMatchObject({
      code: 'survey_answer_invalid',
    });
  });

  test('a cleared optional answer is not stored', async () => {
    const team = await server.seedTeam();
    const questions = Object.values(questionByKind).map((question) => ({ ...question, required: false }));
    await submitAnswers(team.employee, await createOpenSurvey(team.hr, { questions }), [null, [], 4, ' ']);
    expect(await server.runSql(team, 'select value from survey_answers')).toEqual([{ value: 4 }]);
  });
});

describe('results of a named survey', () => {
  test('count every answer from the first', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const survey = await createOpenSurvey(hr, { anonymous: false, questions: Object.values(questionByKind) });
    await submitAnswers(employee, survey, ['Home', ['Train', 'Bike'], 5, 'More plants']);
    await submitAnswers(colleague, survey, ['Home', ['Train'], 2, 'Fewer meetings']);
    expect(await getResults(hr, survey)).toMatchObject({
      participantCount: 2,
      invitedCount: 5,
      questions: [[0, 2], [1, 2, 0], [0, 1, 0, 0, 1], []].map((choiceCounts) => ({
        tally: { answerCount: 2, choiceCounts },
      })),
    });
  });

  test('name each answer’s author', async () => {
    const { hr, employee } = await server.seedTeam();
    const survey = await createOpenSurvey(hr, { anonymous: false });
    await submitAnswers(employee, survey, [4]);
    expect(await listAnswers(hr, survey.questions[0])).toMatchObject([
      { value: 4, author: { id: employee.id } },
    ]);
  });
});
