import type { ScreenDefinitions } from '../screenDefinition';

export const advanceScreens = {} satisfies ScreenDefinitions;
