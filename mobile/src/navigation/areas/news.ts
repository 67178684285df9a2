import type { ScreenDefinitions } from '../screenDefinition';

export const newsScreens = {} satisfies ScreenDefinitions;
