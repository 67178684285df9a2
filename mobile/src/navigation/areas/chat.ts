import type { ScreenDefinitions, TabDefinitions } from '../screenDefinition';

export const chatScreens = {} satisfies ScreenDefinitions;

export const chatTabs = {} satisfies TabDefinitions;
