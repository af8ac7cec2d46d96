import path from 'node:path';

import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

import {createWorkletsPlugin} from './workletsPlugin.mts';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const RESOLVED_EXTENSIONS = [...SOURCE_EXTENSIONS.map(extension => `.web${extension}`), ...SOURCE_EXTENSIONS, '.json'];

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const outputDirectory = path.resolve(PROJECT_ROOT, process.env.PREVIEW_OUTPUT_DIRECTORY ?? 'build/preview');

export default defineConfig(({command}) => {
  const globalConstants = {__DEV__: String(command === 'serve'), global: 'globalThis'};
  // React Native libraries publish JSX in .js files.
  const moduleTypes = {'.js': 'jsx'} as const;

  return {
    plugins: [createWorkletsPlugin(), react()],
    define: globalConstants,
    envPrefix: 'PREVIEW_',
    // Dev servers that share a cache invalidate each other's optimized dependencies.
    cacheDir: path.join(PROJECT_ROOT, `node_modules/.vite/${port}`),
    clearScreen: false,
    resolve: {
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: '@', replacement: path.join(PROJECT_ROOT, 'src')},
      ],
      extensions: RESOLVED_EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        resolve: {extensions: RESOLVED_EXTENSIONS},
        transform: {define: globalConstants},
        moduleTypes,
      },
    },
    server: {port, strictPort: true},
    preview: {port, strictPort: true},
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      // The app is one bundle, as on the phone.
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {moduleTypes, checks: {bundlerTimings: false}},
    },
  };
});
