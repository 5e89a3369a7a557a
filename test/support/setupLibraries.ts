// Each statement is the Jest setup that the library documents.
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
