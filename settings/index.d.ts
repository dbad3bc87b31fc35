export function loadSettings(
  side: 'app' | 'server',
  folder?: string,
): {
  file: string;
  values: Record<string, unknown>;
  /** The files that a bundler must resolve `@settings/SIDE` and `@adapters/SIDE` to. */
  aliases: Record<string, string>;
};
