import { describeApiContract } from '../apiContract';
import { InMemoryApiServer } from './InMemoryApiServer';

describe('InMemoryApiServer', () => {
  let server: InMemoryApiServer;

  beforeEach(() => {
    server = new InMemoryApiServer();
  });

  describeApiContract(() => server);
});
