import { defineConfig } from 'vitest/config';

const project = (name, include, options) => ({
  extends: true,
  test: { name, include: [include], ...options },
});

export default defineConfig({
  test: {
    // Engine tests load real networks, and functions start cold.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // `npm test` runs two stages at once, and a worker that is kept loads each network once.
    maxWorkers: 1,
    isolate: false,
    projects: [
      project('unit', '{domain,engine,functions,dev,settings,test/contracts}/**/*.test.ts', {
        setupFiles: ['test/seedProperties.js'],
      }),
      project('rules', 'test/rules/*.test.ts'),
      project('functions', 'test/functions/*.test.ts'),
      project('release', 'test/release/*.test.ts'),
      project('bundles', 'test/bundles/*.test.ts'),
    ],
  },
});
