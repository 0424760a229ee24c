import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { pdfFonts, serviceWorker, worklets } from './plugins.mjs';
import { reactCompiler } from './reactCompiler.mjs';

const root = fileURLToPath(new URL('.', import.meta.url));

export default defineConfig({
  root,
  publicDir: false,
  logLevel: 'warn',
  plugins: [reactCompiler(), worklets(), pdfFonts(), serviceWorker()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  worker: { format: 'es' },
  build: {
    outDir: resolve(process.env.WEB_DIST || resolve(root, 'dist')),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      // React Native code keeps JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      transform: { jsx: { runtime: 'automatic' } },
      // The server's sign-in pages ask for the fonts by name.
      output: {
        assetFileNames: ({ names }) =>
          names[0].startsWith('NotoSans')
            ? 'fonts/[name][extname]'
            : 'assets/[name]-[hash][extname]',
      },
      checks: { pluginTimings: false, moduleLevelDirective: false },
    },
  },
});
