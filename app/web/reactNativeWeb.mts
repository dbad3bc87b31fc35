import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];

/** Some React Native packages ship JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** expo-modules-core imports files that hold only type declarations. */
const emptyDeclarations = {
  name: 'empty-expo-declarations',
  load: { filter: { id: /expo-modules-core\/src\/ts-declarations\// }, handler: () => '' },
} satisfies Plugin;

/** Without the closures that this records, animated styles never update. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};

const platform: Plugin = {
  name: 'react-native-web',
  config: (_, { mode }) => ({
    define: {
      __DEV__: JSON.stringify(mode !== 'production'),
      global: 'globalThis',
      'process.env.EXPO_OS': JSON.stringify('web'),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [emptyDeclarations] },
    },
    // Expo uses eval only on paths that the preview never takes.
    build: { rolldownOptions: { moduleTypes, checks: { eval: false } } },
  }),
};

/** What Vite needs to run React Native source in a browser. */
export function reactNativeWeb(): Plugin[] {
  return [platform, emptyDeclarations, worklets];
}
