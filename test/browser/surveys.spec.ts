import { expect } from '@playwright/test';
import { getButton, getDialog, getField, getText, pressAndConfirm } from '../support/browserPages';
import { test } from '../support/browserTest';
import {
  createDraftSurvey,
  createOpenSurvey,
  listAnswers,
  questionByKind,
  submitAnswers,
} from '../support/surveys';

test('HR builds and opens a survey, then sees an answer arrive', async ({ team, openApp }) => {
  const hrPage = await openApp(team.hr, 'surveys');
  await getButton(hrPage, 'New survey').click();
  await getField(hrPage, 'Title').fill('Team lunch');
  await hrPage.getByRole('switch', { name: 'Anonymous' }).click();
  await getButton(hrPage, 'Add a question').click();
  await getField(hrPage, 'Question').fill('What shall we eat?');
  await getField(hrPage, 'Choice 1').fill('Pizza');
  await getField(hrPage, 'Choice 2').fill('Sushi');
  await getButton(hrPage, 'Done').click();
  await getButton(hrPage, 'Save and review').click();
  await pressAndConfirm(hrPage, 'Open the survey');
  await expect(getText(hrPage, '0 of 5 invited')).toBeVisible();

  const employeePage = await openApp(team.employee, 'surveys');
  await getButton(employeePage, /Team lunch.*1 question/).click();
  await employeePage.getByRole('radio', { name: 'Sushi' }).click();
  await getButton(employeePage, 'Submit').click();
  await expect(getText(hrPage, '1 of 5 invited')).toBeVisible();
  await expect(getText(hrPage, '1 · 100%')).toBeVisible();
});

test('HR reorders the questions of a draft', async ({ team, openApp }) => {
  const { id } = await createDraftSurvey(team.hr, { questions: [questionByKind.scale, questionByKind.text] });
  const page = await openApp(team.hr, `surveys/${id}`);
  await getButton(page, 'Edit survey').click();
  await getButton(page, 'Actions for What should change?').click();
  await getButton(getDialog(page), 'Move up').click();
  await getButton(page, 'Save and review').click();
  await expect(getButton(page, 'Open the survey')).toBeVisible();
  await expect(getText(page, '1. What should change?')).toBeVisible();
});

test('HR extends an open survey', async ({ team, openApp }) => {
  const { id } = await createOpenSurvey(team.hr);
  const page = await openApp(team.hr, `surveys/${id}/edit`);
  await getField(page, 'Closing date').fill('2094-06-01');
  await getButton(page, 'Save').click();
  await expect(getText(page, /^1 Jun 2094/)).toBeVisible();
});

test('Submit stays disabled while a required text holds only spaces', async ({ team, openApp }) => {
  const { id } = await createOpenSurvey(team.hr, { questions: [questionByKind.multi, questionByKind.text] });
  const page = await openApp(team.employee, `surveys/${id}`);
  await page.getByRole('checkbox', { name: 'Bike' }).click();
  await getButton(page, 'Next').click();
  await getField(page, 'Your answer').fill('   ');
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await getField(page, 'Your answer').fill('More plants');
  await expect(getButton(page, 'Submit')).toBeEnabled();
});

test('an optional choice that was cleared is not stored', async ({ team, openApp }) => {
  const survey = await createOpenSurvey(team.hr, {
    anonymous: false,
    questions: [{ ...questionByKind.single, required: false }],
  });
  const page = await openApp(team.employee, `surveys/${survey.id}`);
  await page.getByRole('radio', { name: 'Office' }).click();
  await getButton(page, 'Clear my answer').click();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Thank you for taking part')).toBeVisible();
  expect(await listAnswers(team.hr, survey.questions[0])).toEqual([]);
});

test('Submit is blocked offline, and works once the connection returns', async ({ team, openApp }) => {
  const { id } = await createOpenSurvey(team.hr);
  const page = await openApp(team.employee, `surveys/${id}`);
  await page.getByRole('radio', { name: '4' }).click();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await page.context().setOffline(false);
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Your answers were saved without your name.')).toBeVisible();
});

test('HR sees anonymous results from the fifth person on', async ({ team, openApp }) => {
  const survey = await createOpenSurvey(team.hr);
  for (const user of [team.hr, team.manager, team.otherManager, team.colleague])
    await submitAnswers(user, survey, [4]);
  const page = await openApp(team.hr, `surveys/${survey.id}`);
  await expect(getText(page, 'Fewer than five people have answered so far.')).toBeVisible();
  await submitAnswers(team.employee, survey, [5]);
  await expect(page.getByRole('img', { name: '4: 4 · 80%' })).toBeVisible();
});
