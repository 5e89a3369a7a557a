export { InMemoryApiServer } from './InMemoryApiServer';
