import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Services } from '../context';
import { createPool } from '../database/pool';
import type { SocketServer } from './socketServer';

const resyncCheckIntervalMs = 1000;

/** A client whose transport closes reconnects, is authenticated again and refetches its data. */
function closeTransports(sockets: SocketServer): void {
  for (const socket of sockets.sockets.sockets.values()) socket.conn.close();
}

/** Relays socket events between the nodes that share a database. Returns a function that leaves the cluster. */
export async function joinCluster({ sockets, settings, logger }: Services): Promise<() => Promise<void>> {
  // One connection listens and the other publishes, which keeps a node's events in order.
  const pool = await createPool(settings.databaseUrl, 2);
  const clients = new Set<pg.PoolClient>();
  let mayHaveMissedEvents = false;
  let nodeCount = 1;

  function isListener(client: pg.PoolClient): boolean {
    return client.listenerCount('notification') > 0;
  }

  pool.on('connect', (client) => {
    clients.add(client);
    client.on('end', () => {
      clients.delete(client);
      if (!isListener(client)) return;
      mayHaveMissedEvents = true;
      // The adapter connects again, but never returns the broken client's slot.
      client.release(true);
    });
  });

  function handleAdapterError(error: Error): void {
    mayHaveMissedEvents = true;
    logger.warn({ err: error }, 'socket event was not relayed');
  }

  sockets.adapter(
    createAdapter(pool, {
      tableName: 'socket_io.attachments',
      payloadThreshold: 7900,
      errorHandler: handleAdapterError,
    }),
  );

  sockets.on('cluster:resync', () => closeTransports(sockets));

  async function resyncClientsIfNeeded(): Promise<void> {
    const previousNodeCount = nodeCount;
    nodeCount = await sockets.sockets.adapter.serverCount();
    // A node that died may have committed a change without emitting its event.
    if (nodeCount < previousNodeCount) closeTransports(sockets);

    const listeners = [...clients].filter(isListener);
    // The adapter reconnects twice when a connection breaks during LISTEN, which would leave none to publish.
    for (const duplicate of listeners.slice(0, -1)) {
      clients.delete(duplicate);
      duplicate.removeAllListeners('end').release(true);
    }

    if (!mayHaveMissedEvents || listeners.length === 0) return;
    mayHaveMissedEvents = false;
    sockets.serverSideEmit('cluster:resync');
    closeTransports(sockets);
  }

  const resyncTimer = setInterval(() => void resyncClientsIfNeeded(), resyncCheckIntervalMs);

  return async () => {
    clearInterval(resyncTimer);
    await sockets.sockets.adapter.close();
    await pool.end();
  };
}
