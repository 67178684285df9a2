import type { Services } from '../../platform/context';

export function registerChatHandlers(_services: Services): void {}
