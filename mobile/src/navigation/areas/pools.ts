import type { ScreenDefinitions, TabDefinitions } from '../screenDefinition';

export const poolScreens = {} satisfies ScreenDefinitions;

export const poolTabs = {} satisfies TabDefinitions;
