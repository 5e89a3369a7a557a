import { API_CONTRACTS } from '../../test/support/apiContract';
import { setUpHttpServer } from './support/setUpHttpServer';
import { setUpTestServer } from './support/setUpTestServer';

const testServer = setUpTestServer();

describe.each(API_CONTRACTS)('$name contract', ({ describeContract }) => {
  // All contracts together request more sign-in links than one instance permits per minute.
  const server = setUpHttpServer(testServer);

  describeContract(() => server);
});
