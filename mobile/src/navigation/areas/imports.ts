import type { ScreenDefinitions } from '../screenDefinition';

export const importScreens = {} satisfies ScreenDefinitions;
