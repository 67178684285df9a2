import type { Services } from '../../platform/context';

export function connectCardIssuer(_services: Services): void {}
