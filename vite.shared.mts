import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';

// The libraries ship `.web` twins of their native files. Our own code has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated learns what an animated style depends on from this Babel pass, and stays still without it. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

const markdownAsText: Plugin = {
  name: 'markdown-as-text',
  transform: {
    filter: { id: /\.md$/ },
    handler: (markdown) => ({
      code: `export default ${JSON.stringify(markdown)};`,
      map: null,
      moduleType: 'js',
    }),
  },
};

/** What every web build of the React Native interface needs. */
export function reactNativeWeb(mode: string): UserConfig {
  return {
    plugins: [worklets, markdownAsText, react()],
    define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  };
}
