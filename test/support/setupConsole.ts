import failOnConsole from 'jest-fail-on-console';

// A test that expects an error or a warning replaces the console method with a spy.
failOnConsole();
