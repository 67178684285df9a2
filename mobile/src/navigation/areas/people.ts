import type { ScreenDefinitions } from '../screenDefinition';

export const peopleScreens = {} satisfies ScreenDefinitions;
