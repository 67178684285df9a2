import type { ScreenDefinitions } from '../screenDefinition';

export const auditScreens = {} satisfies ScreenDefinitions;
