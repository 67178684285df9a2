import type { Delivery, SocketServer } from './socketServer';

export type EventRelay = { deliver: (delivery: Delivery) => void; flush: () => void };

const batchDelayMs = 50;

/** Emits to this node's sockets at once, and to the other nodes in batches, since each message costs a query. */
export function createEventRelay(sockets: SocketServer): EventRelay {
  const batch: Delivery[] = [];

  function emitLocally({ rooms, excludedRooms = [], event: [name, ...eventArguments] }: Delivery): void {
    const { rooms: occupiedRooms } = sockets.sockets.adapter;
    const localRooms = rooms.filter((room) => occupiedRooms.has(room));
    // Socket.IO treats an empty list of rooms as every socket.
    if (localRooms.length > 0)
      sockets.local
        .to(localRooms)
        .except(excludedRooms)
        .emit(name, ...eventArguments);
  }

  function flush(): void {
    if (batch.length > 0) sockets.serverSideEmit('cluster:deliveries', batch.splice(0));
  }

  function deliver(delivery: Delivery): void {
    emitLocally(delivery);
    if (batch.length === 0) setTimeout(flush, batchDelayMs);
    batch.push(delivery);
  }

  sockets.on('cluster:deliveries', (deliveries) => deliveries.forEach(emitLocally));
  return { deliver, flush };
}
