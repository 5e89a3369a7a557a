import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy to the database, so that a test can cause an outage for one client. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isDroppingPackets = false;
  const createPacketFilter = () =>
    new Transform({
      transform: (chunk, _encoding, callback) =>
        callback(null, isDroppingPackets ? undefined : chunk),
    });
  const server = createServer(socket => {
    sockets.add(socket);
    const upstream = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname);
    pipeline(socket, createPacketFilter(), upstream, socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;

  return {
    url: url.href,
    /** Keeps the connections open, but forwards nothing to the database. */
    dropPackets(): void {
      isDroppingPackets = true;
    },
    /** Drops the open connections and refuses new ones. */
    async stop(): Promise<void> {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
    async restart(): Promise<void> {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
