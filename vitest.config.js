import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,engine,functions,dev}/**/*.test.ts'],
    // Engine tests load real networks.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
