import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: [{ find: /^@\//, replacement: fileURLToPath(new URL('./', import.meta.url)) }] },
  test: {
    include: ['{core,src,server,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.native.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
