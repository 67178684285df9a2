import type { ScreenDefinitions } from '../screenDefinition';

export const companyScreens = {} satisfies ScreenDefinitions;
