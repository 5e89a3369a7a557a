import { API_CONTRACTS } from '../apiContract';
import { InMemoryApiServer } from './InMemoryApiServer';

describe.each(API_CONTRACTS)('$name contract', ({ describeContract }) => {
  let server: InMemoryApiServer;

  beforeEach(() => {
    server = new InMemoryApiServer();
  });

  describeContract(() => server);
});
