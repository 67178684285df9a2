import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import pg from 'pg';

/** A loopback proxy in front of a local service, which can simulate that service's outage. */
export class TcpProxy {
  private readonly sockets = new Set<Socket>();
  private isAvailable = true;

  private readonly server = createServer({ noDelay: true }, (client) => {
    if (!this.isAvailable) return void client.destroy();
    const upstream = connect(this.target).setNoDelay();
    this.forwardSocket(client, upstream);
    this.forwardSocket(upstream, client);
  });

  constructor(private readonly target: NetConnectOpts) {}

  /** Returns the port. */
  async startListening(): Promise<number> {
    await once(this.server.listen(0, '127.0.0.1').unref(), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    if (!isAvailable) for (const socket of this.sockets) socket.destroy();
  }

  private forwardSocket(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => this.sockets.delete(source));
  }
}

export async function createDatabaseProxy(databaseUrl: string): Promise<{ proxy: TcpProxy; url: string }> {
  const { host, port, database = '', user = '', password } = new pg.Client({ connectionString: databaseUrl });
  const proxy = new TcpProxy(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const login = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;
  return { proxy, url: `postgresql://${login}@127.0.0.1:${await proxy.startListening()}/${database}` };
}
