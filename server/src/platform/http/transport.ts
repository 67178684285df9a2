import type { IncomingMessage } from 'node:http';
import proxyAddress from '@fastify/proxy-addr';
import type { Settings } from '../settings';

/** Behind a proxy, accepts only requests that a trusted proxy received over HTTPS. */
export function createTransportCheck({
  publicUrl,
  tls,
  trustedProxies,
}: Settings): (request: IncomingMessage) => boolean {
  if (tls || publicUrl.startsWith('http:')) return () => true;
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  return ({ socket, headers }) =>
    isTrustedProxy(socket.remoteAddress ?? '', 0) && headers['x-forwarded-proto'] === 'https';
}
