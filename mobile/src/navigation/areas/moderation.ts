import type { ScreenDefinitions } from '../screenDefinition';

export const moderationScreens = {} satisfies ScreenDefinitions;
