import type { ScreenDefinitions } from '../screenDefinition';

export const settingsScreens = {} satisfies ScreenDefinitions;
