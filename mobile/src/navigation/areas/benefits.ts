import type { ScreenDefinitions } from '../screenDefinition';

export const benefitScreens = {} satisfies ScreenDefinitions;
