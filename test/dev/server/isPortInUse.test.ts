import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { isPortInUse } from '../../../dev/server/isPortInUse';

it('returns true only while a server listens on the port', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const wasInUse = await isPortInUse(port);
  await once(server.close(), 'close');

  expect([wasInUse, await isPortInUse(port)]).toEqual([true, false]);
});
