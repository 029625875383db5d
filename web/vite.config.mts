import { join } from 'node:path';
import { defineConfig } from 'vite';

// A `.web` twin comes before the phone's file of the same name, in libraries too.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
  build: {
    outDir: join(import.meta.dirname, '../dist/app'),
    emptyOutDir: true,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
