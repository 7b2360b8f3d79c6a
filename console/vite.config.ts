import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  // The server replaces the placeholder with the nonce of each response's content security policy.
  html: { cspNonce: '__CSP_NONCE__' },
  build: {
    // The policy does not allow `data:` fonts.
    assetsInlineLimit: 0,
    // React has its own chunk, which stays cached across releases.
    rolldownOptions: {
      output: {
        codeSplitting: { groups: [{ name: 'react', test: /node_modules.react(-dom)?[\\/]/ }] },
      },
    },
  },
  server: {
    proxy: {
      // The Host header is kept because the server compares it with Origin on every staff write.
      '^/(?!console(/|$)).+': {
        target: process.env.API_URL ?? 'http://127.0.0.1:8080',
        changeOrigin: false,
      },
    },
  },
  test: { environment: 'jsdom', include: ['tests/**/*.test.{ts,tsx}'] },
});
