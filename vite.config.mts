import { defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from './vite.shared.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(mode), {
    base: './',
    build: { outDir: 'dist/web' },
    optimizeDeps: { entries: ['index.html'] },
  }),
);
