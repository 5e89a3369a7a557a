import { defineConfig } from 'vite';

// The `.web` extensions select the web builds that libraries publish. The app has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../../.cache/vite',
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { minify: false, reportCompressedSize: false },
});
