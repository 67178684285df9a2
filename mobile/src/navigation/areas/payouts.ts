import type { ScreenDefinitions } from '../screenDefinition';

export const payoutScreens = {} satisfies ScreenDefinitions;
