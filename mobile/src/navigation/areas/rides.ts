import type { ScreenDefinitions, TabDefinitions } from '../screenDefinition';

export const rideScreens = {} satisfies ScreenDefinitions;

export const rideTabs = {} satisfies TabDefinitions;
