import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['{core,server,bench,scripts}/**/*.test.ts'], testTimeout: 60_000 },
});
