import type { ScreenDefinitions } from '../screenDefinition';

export const surveyScreens = {} satisfies ScreenDefinitions;
