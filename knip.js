export default {
  ignoreExportsUsedInFile: true,
  // The bundlers resolve these from the settings.
  ignoreDependencies: ['@adapters/.+', '@settings/.+'],
  workspaces: {
    '.': {
      entry: ['settings/index.{js,d.ts}'],
      // Run by name from dev/checks/stages.ts.
      ignoreDependencies: ['@typescript/native-preview', 'dependency-cruiser', 'pyright'],
    },
    domain: { entry: ['**/*.test.ts'], includeEntryExports: true },
    engine: {
      entry: ['scripts/*.ts', 'training/*/*.ts', '**/*.test.ts'],
      // The catalogue copies its model files.
      ignoreDependencies: ['@mediapipe/pose'],
    },
    functions: { entry: ['src/index.ts', 'scripts/predeploy.ts', '**/*.test.ts'] },
    app: {
      entry: ['metro.config.js', 'checker/page.ts', 'jest/*', '**/*.{ios,web}.{ts,tsx}'],
      // Knip assumes that every Expo app updates over the air; the checker's build supplies `embedded`.
      ignoreDependencies: ['expo-updates', 'embedded'],
    },
    dev: {
      entry: [
        'adapters/{server,app/index}.ts',
        'bench/scanProcess.ts',
        'checks/ruff.ts',
        '**/*.test.ts',
      ],
      // Its font files are read by path.
      ignoreDependencies: ['@expo-google-fonts/inter'],
      ignoreBinaries: ['ffmpeg'],
    },
    test: {
      entry: ['**/*.{test,spec}.ts', 'browser/playwright.config.ts', 'functions/instance/*'],
      // The launcher runs its command by path.
      ignoreDependencies: ['firebase-tools'],
    },
  },
};
