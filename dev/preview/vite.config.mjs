import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import svgr from 'vite-plugin-svgr';

// Libraries ship their browser implementations as *.web.js.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

/** Runs the worklets Babel plugin on the modules that match `idFilter`. */
const createWorkletsPlugin = idFilter => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: idFilter,
      code: /worklet|react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  },
});
const libraryWorkletsPlugin = createWorkletsPlugin(
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/,
);
const appWorkletsPlugin = createWorkletsPlugin({
  include: /\.tsx?$/,
  exclude: /node_modules/,
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // One dependency cache per mode, so tests can run beside `npm run dev`.
  cacheDir: `../../node_modules/.vite/${mode}`,
  clearScreen: false,
  plugins: [
    appWorkletsPlugin,
    libraryWorkletsPlugin,
    svgr({ include: '**/*.svg', svgrOptions: { native: true } }),
    react(),
  ],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [libraryWorkletsPlugin],
    },
  },
  server: {
    strictPort: true,
    // Saving a file must not reload the page under a running test.
    watch: mode === 'test' ? null : {},
    proxy: {
      '/api': {
        target: process.env.PUBLIC_URL,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
