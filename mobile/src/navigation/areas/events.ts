import type { ScreenDefinitions } from '../screenDefinition';

export const eventScreens = {} satisfies ScreenDefinitions;
