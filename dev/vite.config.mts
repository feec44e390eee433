import { defineConfig } from 'vite';
import { FakeDocumentAccess } from '../test/fakes/FakeDocumentAccess';
import { createDocumentsPlugin } from './server/documentsPlugin';
import { prepareDocumentsDirectory } from './server/prepareDocumentsDirectory';
import { createWorkletsPlugin } from './server/workletsPlugin';

// The .web files are those of the libraries. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ command, mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: '../node_modules/.vite',
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    oxc: { jsx: { runtime: 'automatic' } },
    plugins: [
      createWorkletsPlugin(),
      command === 'serve' && createDocumentsPlugin(new FakeDocumentAccess(prepareDocumentsDirectory())),
    ],
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    worker: { format: 'es' },
    build: { outDir: 'build', chunkSizeWarningLimit: Infinity },
    server: { host: '127.0.0.1', cors: false },
    preview: { host: '127.0.0.1' },
  };
});
