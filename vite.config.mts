import { defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from './vite.shared.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(mode), {
    base: './',
    build: { outDir: 'dist/web', chunkSizeWarningLimit: 2000 },
    worker: { format: 'es' },
    optimizeDeps: { entries: ['index.html', 'dev/index.html'] },
  }),
);
