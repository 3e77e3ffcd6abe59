import { lingui } from '@lingui/vite-plugin';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [lingui({ cwd: import.meta.dirname, macroTransform: true }), react()],
  build: { emptyOutDir: true, chunkSizeWarningLimit: 600 },
  server: { proxy: { '/api': `http://127.0.0.1:${process.env.PORT ?? '3000'}` } },
});
