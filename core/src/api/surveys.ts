import { z } from 'zod';
import {
  questionKinds,
  surveyActions,
  surveyLimits,
  surveyPhases,
  surveyStatuses,
  validateOptions,
} from '../rules/surveys';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import {
  applyRule,
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
} from './schemas';

const optionsSchema = z
  .array(createRequiredTextSchema(surveyLimits.optionLength))
  .max(surveyLimits.maxOptionCount);

const newQuestionSchema = z
  .object({
    kind: z.enum(questionKinds),
    label: createRequiredTextSchema(surveyLimits.labelLength),
    options: optionsSchema.default([]),
    required: z.boolean(),
  })
  .superRefine(applyRule(({ kind, options }) => validateOptions(kind, options)));

const surveyFieldsSchema = z.object({
  title: nameSchema,
  description: noteSchema.optional(),
  opensAt: instantSchema,
  closesAt: instantSchema,
  anonymous: z.boolean(),
  questions: z.array(newQuestionSchema).max(surveyLimits.questionCount),
});

const newSurveySchema = surveyFieldsSchema.extend({ id: idSchema.optional() });
export type NewSurvey = z.output<typeof newSurveySchema>;

const surveyChangesSchema = surveyFieldsSchema.partial();
export type SurveyChanges = z.output<typeof surveyChangesSchema>;

export const surveySummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  opensAt: z.iso.datetime(),
  closesAt: z.iso.datetime(),
  anonymous: z.boolean(),
  status: z.enum(surveyStatuses),
  phase: z.enum(surveyPhases).describe('The status, or scheduled for an open survey before opensAt'),
  questionCount: z.int(),
  answered: z.boolean().describe('Whether the caller took part'),
});
export type SurveySummary = z.output<typeof surveySummarySchema>;

const questionSchema = z.object({
  id: idSchema,
  surveyId: idSchema,
  kind: z.enum(questionKinds),
  label: z.string(),
  options: z.array(z.string()),
  required: z.boolean(),
});
export type Question = z.output<typeof questionSchema>;

const surveySchema = surveySummarySchema.extend({
  description: z.string(),
  questions: z.array(questionSchema),
  actions: z.array(z.enum(surveyActions)),
});
export type Survey = z.output<typeof surveySchema>;

const newAnswerSchema = z.object({
  questionId: idSchema,
  value: z.union([createTextSchema(surveyLimits.answerLength), optionsSchema, z.int()]).nullable(),
});
export type NewAnswer = z.output<typeof newAnswerSchema>;

const answerSchema = z.object({
  value: z.union([z.string(), z.array(z.string()), z.int()]),
  author: personSchema.nullable().describe('Null in an anonymous survey'),
});
export type Answer = z.output<typeof answerSchema>;

const questionResultSchema = questionSchema.extend({
  tally: z
    .object({
      answerCount: z.int(),
      choiceCounts: z.array(z.int()).describe('One for each option, or for 1 to 5'),
    })
    .nullable()
    .describe('Null while an anonymous question has too few answers to show'),
});
export type QuestionResult = z.output<typeof questionResultSchema>;

const resultsSchema = z.object({
  participantCount: z.int().describe('Rounded down to a multiple of five when snapshot is true'),
  invitedCount: z.int(),
  snapshot: z.boolean().describe('True for an anonymous survey that is not closed'),
  questions: z.array(questionResultSchema),
});
export type SurveyResults = z.output<typeof resultsSchema>;

export const surveyEndpoints = {
  'GET /surveys': {
    summary: 'List surveys by closing date. Drafts and scheduled surveys are listed only for HR',
    access: 'member',
    query: pageQuerySchema.extend({ status: z.enum(surveyStatuses).default('open') }),
    response: createPageSchema(surveySummarySchema),
  },
  'POST /surveys': {
    summary: 'Create a draft survey',
    access: 'hr',
    body: newSurveySchema,
    response: surveySchema,
  },
  'GET /surveys/:id': {
    summary: 'Get a survey with its questions',
    access: 'member',
    response: surveySchema,
  },
  'PATCH /surveys/:id': {
    summary: 'Change a survey. Its questions and anonymity lock when it is opened',
    access: 'hr',
    body: surveyChangesSchema,
    response: surveySchema,
  },
  'DELETE /surveys/:id': { summary: 'Delete a draft or scheduled survey', access: 'hr' },
  'POST /surveys/:id/open': {
    summary: 'Open a draft. The company is notified at its opensAt',
    access: 'hr',
    response: surveySchema,
  },
  'POST /surveys/:id/close': { summary: 'Close a survey permanently', access: 'hr', response: surveySchema },
  'POST /surveys/:id/answers': {
    summary: 'Submit the caller’s answers, once',
    access: 'member',
    body: z.object({ answers: z.array(newAnswerSchema).max(surveyLimits.questionCount) }),
  },
  'GET /surveys/:id/results': {
    summary: 'Get a survey’s aggregated results',
    access: 'hr',
    response: resultsSchema,
  },
  'GET /surveys/:id/questions/:questionId/answers': {
    summary: 'List a question’s answers in an arbitrary order. An anonymous survey lists only free text',
    access: 'hr',
    query: pageQuerySchema,
    response: createPageSchema(answerSchema),
  },
} as const satisfies Endpoints;
