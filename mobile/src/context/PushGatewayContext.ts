import { createContext, use } from 'react';
import type { PushGateway } from '../lib/pushGateway';

export const PushGatewayContext = createContext<PushGateway | undefined>(undefined);

export function usePushGateway(): PushGateway | undefined {
  return use(PushGatewayContext);
}
