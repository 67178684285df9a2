export type SurveyTables = Record<never, 'surveys'>;
