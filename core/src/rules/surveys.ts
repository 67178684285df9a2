import type { Violation } from '../messages/errors';
import type { Role } from './people';
import { validateLength, validateRequiredText } from './text';

export const surveyStatuses = ['draft', 'open', 'closed'] as const;
export type SurveyStatus = (typeof surveyStatuses)[number];

/** A survey with status `open` is `scheduled` until its `opensAt`. */
export const surveyPhases = ['draft', 'scheduled', 'open', 'closed'] as const;
export type SurveyPhase = (typeof surveyPhases)[number];

export const questionKinds = ['single', 'multi', 'scale', 'text'] as const;
export type QuestionKind = (typeof questionKinds)[number];

export const surveyActions = ['answer', 'edit', 'open', 'close', 'delete'] as const;
export type SurveyAction = (typeof surveyActions)[number];

export const scaleValues = [1, 2, 3, 4, 5];

export const surveyLimits = {
  questionCount: 30,
  labelLength: 300,
  minOptionCount: 2,
  maxOptionCount: 12,
  optionLength: 120,
  answerLength: 2000,
} as const;

export type QuestionFields = { kind: QuestionKind; label: string; options: string[]; required: boolean };

/** An option for `single`, options for `multi`, 1 to 5 for `scale` and free text for `text`. */
export type AnswerValue = string | string[] | number;

type SurveyState = { status: SurveyStatus; opensAt: string; closesAt: string };

export function getSurveyPhase({ status, opensAt, closesAt }: SurveyState, now: Date): SurveyPhase {
  if (status !== 'open') return status;
  if (new Date(closesAt) <= now) return 'closed';
  return new Date(opensAt) <= now ? 'open' : 'scheduled';
}

const phasesByAction: Record<SurveyAction, SurveyPhase[]> = {
  answer: ['open'],
  edit: ['draft', 'scheduled', 'open'],
  open: ['draft'],
  close: ['open'],
  delete: ['draft', 'scheduled'],
};

export function validateSurveyAction(action: SurveyAction, phase: SurveyPhase): Violation | null {
  const allowedPhases = phasesByAction[action];
  if (allowedPhases.includes(phase)) return null;
  if (phase === 'closed') return { code: 'survey_closed' };
  return { code: allowedPhases.includes('open') ? 'survey_not_open' : 'survey_already_opened' };
}

export function listSurveyActions(phase: SurveyPhase, hasAnswered: boolean, role: Role): SurveyAction[] {
  return surveyActions
    .filter((action) => validateSurveyAction(action, phase) === null)
    .filter((action) => (action === 'answer' ? !hasAnswered : role === 'hr'));
}

type LockableField = 'anonymous' | 'questions' | 'opensAt';

export function listLockedFields(phase: SurveyPhase): LockableField[] {
  if (phase === 'draft') return [];
  return phase === 'scheduled' ? ['anonymous', 'questions'] : ['anonymous', 'questions', 'opensAt'];
}

export function validateSurveyWindow(opensAt: string, closesAt: string, now: Date): Violation | null {
  if (new Date(closesAt) <= new Date(opensAt)) return { code: 'survey_closes_before_opening' };
  return new Date(closesAt) <= now ? { code: 'survey_closes_in_past' } : null;
}

export function validateHasQuestions(questionCount: number): Violation | null {
  return questionCount === 0 ? { code: 'survey_empty' } : null;
}

export function hasOptions(kind: QuestionKind): boolean {
  return kind === 'single' || kind === 'multi';
}

export function validateOptions(kind: QuestionKind, options: string[]): Violation | null {
  const { minOptionCount, maxOptionCount, optionLength } = surveyLimits;
  if (!hasOptions(kind)) return options.length > 0 ? { code: 'survey_options_unexpected' } : null;
  if (options.length < minOptionCount || options.length > maxOptionCount)
    return { code: 'survey_option_count', params: { minOptionCount, maxOptionCount } };
  const distinctOptions = new Set(options.map((option) => option.trim().normalize('NFC').toLowerCase()));
  if (distinctOptions.size < options.length) return { code: 'survey_options_repeated' };
  return options.map((option) => validateRequiredText(option, optionLength)).find(Boolean) ?? null;
}

/** White space and an empty selection are no answer. */
export function isAnswered(value: AnswerValue | null | undefined): value is AnswerValue {
  if (typeof value === 'string') return value.trim() !== '';
  return Array.isArray(value) ? value.length > 0 : typeof value === 'number';
}

/** Returns the values that can be selected, which is none for a `text` question. */
export function listChoices({ kind, options }: QuestionFields): (string | number)[] {
  return kind === 'scale' ? scaleValues : options;
}

export function validateAnswer(
  question: QuestionFields,
  value: AnswerValue | null | undefined,
): Violation | null {
  if (!isAnswered(value)) return question.required ? { code: 'survey_answer_required' } : null;
  const invalidAnswer: Violation = { code: 'survey_answer_invalid' };
  if (question.kind === 'text')
    return typeof value === 'string' ? validateLength(value, surveyLimits.answerLength) : invalidAnswer;
  if (Array.isArray(value) !== (question.kind === 'multi')) return invalidAnswer;

  // An unknown or repeated value makes the two lengths differ.
  const selection = [value].flat();
  const selectedChoices = listChoices(question).filter((choice) => selection.includes(choice));
  return selectedChoices.length === selection.length ? null : invalidAnswer;
}
