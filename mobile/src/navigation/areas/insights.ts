import type { ScreenDefinitions } from '../screenDefinition';

export const insightScreens = {} satisfies ScreenDefinitions;
