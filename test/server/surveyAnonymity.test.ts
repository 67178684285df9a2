import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';
import {
  closeSurvey,
  createOpenSurvey,
  getResults,
  listAnswers,
  questionByKind,
  submitAnswers,
} from '../support/surveys';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();
const team = await server.seedTeam();
const { hr } = team;
const users = await Promise.all(Array.from({ length: 15 }, (_value, index) => team.addUser(`User ${index}`)));

/** Every participant answers the scale question. The first `textCount` also write their index as the optional text. */
async function createAnsweredSurvey(participantCount, textCount = participantCount) {
  const survey = await createOpenSurvey(hr, {
    questions: [questionByKind.scale, { ...questionByKind.text, required: false }],
  });
  for (const [index, user] of users.slice(0, participantCount).entries()) {
    await submitAnswers(user, survey, [4, index < textCount ? String(index) : null]);
  }
  return survey;
}

async function listAnswerCounts(survey) {
  return (await getResults(hr, survey)).questions.map(({ tally }) => tally?.answerCount ?? null);
}

async function listTexts(survey) {
  return (await listAnswers(hr, survey.questions[1])).map(({ value }) => value);
}

test.each([
  ['survey_answers', ['company_id', 'id', 'question_id', 'user_id', 'value', 'withheld']],
  ['survey_participants', ['company_id', 'survey_id', 'user_id']],
])('%s has no time, sequence or submission column', async (table, expectedColumns) => {
  const rows = await server.runSql(
    team,
    'select column_name from information_schema.columns where table_name = $1',
    [table],
  );
  expect(rows.map(({ columnName }) => columnName).sort()).toEqual(expectedColumns);
});

test('anonymous answers are stored without a user', async () => {
  await createAnsweredSurvey(1);
  expect(await server.runSql(team, 'select distinct user_id from survey_answers')).toEqual([
    { userId: null },
  ]);
});

test('four participants show nothing, even once closed', async () => {
  const survey = await closeSurvey(hr, await createAnsweredSurvey(4));
  expect(await listAnswerCounts(survey)).toEqual([null, null]);
  expect(await listTexts(survey)).toEqual([]);
});

test('an optional question that one of five answered stays hidden, even once closed', async () => {
  const survey = await closeSurvey(hr, await createAnsweredSurvey(5, 1));
  expect(await listAnswerCounts(survey)).toEqual([5, null]);
  expect(await listTexts(survey)).toEqual([]);
});

test('a sixth participant changes nothing that HR can read', async () => {
  const survey = await createAnsweredSurvey(5);
  function readAsHr() {
    return Promise.all([
      hr.call('GET /surveys/:id', { params: { id: survey.id } }),
      getResults(hr, survey),
      ...survey.questions.map((question) => listAnswers(hr, question)),
    ]);
  }
  const expected = await readAsHr();
  await submitAnswers(users[5], survey, [1, 'Sixth']);
  expect(await readAsHr()).toEqual(expected);
});

test('HR’s socket gets no event between two snapshots', async () => {
  const survey = await createAnsweredSurvey(5);
  const socket = await openTestSocket(hr);
  await submitAnswers(users[5], survey, [1]);
  // Events arrive in order, so this one shows that any earlier one has arrived.
  await hr.call('POST /notifications/read');
  await expect.poll(() => socket.events).toEqual([['data:changed', ['notifications']]]);
});

test('an optional question that gained one answer keeps its previous snapshot', async () => {
  const survey = await createAnsweredSurvey(10, 6);
  expect(await listAnswerCounts(survey)).toEqual([10, 5]);
  expect((await listTexts(survey)).sort()).toEqual(['0', '1', '2', '3', '4']);
});

test('every answer counts once the survey is closed', async () => {
  const survey = await closeSurvey(hr, await createAnsweredSurvey(7));
  expect(await listAnswerCounts(survey)).toEqual([7, 7]);
  expect(await listTexts(survey)).toHaveLength(7);
});

test('texts are not listed in order of submission', async () => {
  const indexes = (await listTexts(await createAnsweredSurvey(15))).map(Number);
  expect(indexes).toHaveLength(15);
  // A random order of 15 items is the sorted one once in 10^12 runs.
  expect(indexes).not.toEqual([...users.keys()]);
});
