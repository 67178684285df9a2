import type { ScreenDefinitions } from '../screenDefinition';

export const cardScreens = {} satisfies ScreenDefinitions;
