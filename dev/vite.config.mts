import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The libraries ship their browser code as `.web.js` files, and some ship JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    plugins: [react({ babel: { plugins: ['react-native-worklets/plugin'] } })],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      minify: mode === 'production',
      chunkSizeWarningLimit: 10_000,
      rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
    },
    server: { host: '127.0.0.1' },
  };
});
