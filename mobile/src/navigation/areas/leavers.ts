import type { ScreenDefinitions } from '../screenDefinition';

export const leaverScreens = {} satisfies ScreenDefinitions;
