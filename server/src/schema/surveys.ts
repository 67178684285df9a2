import type { AnswerValue, QuestionFields, SurveyStatus } from '@parvis/core/rules/surveys';
import type { Tally } from '@parvis/core/rules/surveyTallies';
import type { ColumnType, Generated } from 'kysely';
import type { Instant } from './columns';

export type SurveyTables = {
  surveys: {
    id: Generated<string>;
    title: string;
    description: Generated<string>;
    opensAt: Instant;
    closesAt: Instant;
    anonymous: boolean;
    status: Generated<SurveyStatus>;
    announced: Generated<boolean>;
    invitedCount: Generated<number>;
    participantCount: Generated<number>;
    createdBy: string;
  };
  surveyQuestions: QuestionFields & {
    id: Generated<string>;
    surveyId: string;
    position: number;
    tally: Tally;
    snapshot: Tally;
  };
  surveyParticipants: { surveyId: string; userId: string };
  surveyAnswers: {
    id: Generated<string>;
    questionId: string;
    userId: string | null;
    /** Written as JSON text. */
    value: ColumnType<AnswerValue, string, never>;
    withheld: boolean;
  };
};
