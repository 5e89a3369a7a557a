// The import and the mock are the Jest setup that each library documents.
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
