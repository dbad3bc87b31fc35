export interface Stage {
  /** Run from the repository's root. Whatever follows a stage's name is added to it. */
  command: string;
  /**
   * Stages that share the stack run one after another. A `release` stack installs packages of its
   * own, so such a stage runs only when it is named.
   */
  needs?: 'emulators' | 'app' | 'release';
}

/** In the order they start. The short ones come last, so that both lanes end together. */
export const STAGES: Record<string, Stage> = {
  app: { command: 'npm test --silent --workspace app --' },
  unit: { command: 'vitest run --project unit' },
  bundles: { command: 'vitest run --project bundles' },
  types: { command: 'tsgo --build' },
  lint: { command: 'eslint --max-warnings 0' },
  format: { command: 'prettier --check --cache --log-level warn .' },
  unused: { command: 'knip --no-progress' },
  imports: { command: 'depcruise app dev domain engine functions settings test' },
  ruff: { command: 'tsx dev/checks/ruff.ts' },
  pyright: { command: 'pyright --project engine/training' },
  rules: { command: 'vitest run --project rules', needs: 'emulators' },
  functions: { command: 'vitest run --project functions', needs: 'emulators' },
  browser: { command: 'playwright test --config test/browser', needs: 'app' },
  release: { command: 'vitest run --project release', needs: 'release' },
};
