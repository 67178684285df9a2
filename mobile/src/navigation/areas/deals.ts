import type { ScreenDefinitions, TabDefinitions } from '../screenDefinition';

export const dealScreens = {} satisfies ScreenDefinitions;

export const dealTabs = {} satisfies TabDefinitions;
