import type { ScreenDefinitions } from '../screenDefinition';

export const privacyScreens = {} satisfies ScreenDefinitions;
