import { App } from '@parvis/mobile/App';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { PushBanner } from './PushBanner';
import { SocketPushGateway } from './SocketPushGateway';

const pushGateway = new SocketPushGateway();

function DevApp(): ReactNode {
  return (
    <>
      <App pushGateway={pushGateway} />
      <PushBanner gateway={pushGateway} />
    </>
  );
}

registerRootComponent(DevApp);
