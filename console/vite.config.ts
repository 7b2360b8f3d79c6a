import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  // The server replaces the placeholder with the nonce of each response's content security policy.
  html: { cspNonce: '__CSP_NONCE__' },
  // The policy does not allow `data:` fonts.
  build: { assetsInlineLimit: 0 },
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
