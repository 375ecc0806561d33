import { defineConfig, mergeConfig } from 'vite';
import { viteSingleFile } from 'vite-plugin-singlefile';
import { reactNativeWeb } from './vite.shared.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(mode), {
    plugins: [viteSingleFile()],
    publicDir: false,
    build: { outDir: 'dist/editor', modulePreload: false, rolldownOptions: { input: 'web/editor.html' } },
  }),
);
