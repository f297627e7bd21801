// Serves the preview: the real app, drawn by react-native-web.

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const port = Number(process.env.PORT ?? 5817);
const address = { host: '127.0.0.1', port, strictPort: true };

// One for each port, as two servers that share a cache spoil it.
const scratch = `../node_modules/.vite/${port}`;

// Libraries ship their browser code in `.web` files. The app has none.
const plain = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...plain.map(end => `.web${end}`), ...plain, '.json'];

/** The Babel pass that Metro runs for Reanimated, on our code and on libraries. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
        code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: id.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: scratch,
  envDir: mode === 'test' ? false : '..',
  envPrefix: 'TOMTOM_',
  plugins: [react(), worklets()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [worklets()] },
  },
  // Only the tests build it: one file loads far faster than hundreds of modules.
  build: { outDir: `${scratch}-build`, emptyOutDir: true, minify: false },
  server: address,
  preview: address,
}));
