export default {
  ignoreExportsUsedInFile: true,
  ignoreBinaries: ['adb'],
  // The bundlers resolve these from the settings.
  ignoreDependencies: ['@adapters/.+', '@settings/.+'],
  workspaces: {
    '.': {
      entry: ['settings/index.{js,d.ts}'],
      // Run by name from dev/checks/stages.ts.
      ignoreDependencies: ['dependency-cruiser', 'pyright'],
    },
    domain: { entry: ['**/*.test.ts'], includeEntryExports: true },
    engine: { entry: ['scripts/*.ts', 'training/*/*.ts', '**/*.test.ts'] },
    functions: { entry: ['src/index.ts', '**/*.test.ts'] },
    app: { entry: ['adapters/index.ts', 'web/main.ts', '**/*.web.{ts,tsx}'] },
    dev: { entry: ['adapters/{server,app/index}.ts', '**/*.web.{ts,tsx}', '**/*.test.ts'] },
    test: { entry: ['**/*.{test,spec}.ts', 'browser/playwright.config.ts'] },
  },
};
