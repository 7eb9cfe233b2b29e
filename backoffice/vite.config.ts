import {defineConfig} from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/admin/',
  logLevel: 'warn',
  build: {
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
    rollupOptions: {
      onwarn(warning, logWarning) {
        // The "use client" directives of MUI mean nothing outside server-side rendering.
        if (
          !['MODULE_LEVEL_DIRECTIVE', 'SOURCEMAP_ERROR'].includes(
            warning.code ?? '',
          )
        ) {
          logWarning(warning);
        }
      },
    },
  },
});
