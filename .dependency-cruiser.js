/** Each may import only from those after it. dev/ and test/ are one layer of tooling. */
const LAYERS = ['dev|test', 'app', 'functions', 'engine', 'domain'];

const rule = (name, from, to) => ({ name, severity: 'error', from, to });
const folders = (...names) => `^(${names.join('|')})/`;

// Unit tests take their pictures from dev/samples.
const TESTS = String.raw`\.test\.tsx?$|^app/jest/`;
const FIREBASE = 'node_modules/@?firebase';

export default {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    ...LAYERS.slice(1).map((layer, above) =>
      rule(
        `${layer}-imports-only-downward`,
        { path: folders(layer), pathNot: TESTS },
        { path: folders(...LAYERS.slice(0, above + 1)) },
      ),
    ),
    rule('app-calls-functions-by-contract', { path: '^app/' }, { path: '^functions/' }),
    rule(
      'firebase-stays-in-the-data-layer',
      { path: '^(domain|engine|app/src)/', pathNot: ['^app/src/(queries|services)/', TESTS] },
      { path: FIREBASE },
    ),
    rule(
      'design-system-knows-no-data',
      { path: '^app/src/(components|theme)/', pathNot: TESTS },
      { path: '^app/src/(queries|screens|navigation|services/(firebase|media))/' },
    ),
    rule(
      'data-layer-knows-no-screens',
      { path: '^app/src/(queries|services|stores)/', pathNot: TESTS },
      { path: '^app/src/(screens|components)/' },
    ),
    rule(
      'inference-stays-in-models',
      { path: '^engine/src/', pathNot: '^engine/src/(models/|pose/compile)' },
      { path: 'node_modules/(onnxruntime|@tensorflow|@litertjs)' },
    ),
    rule(
      'what-the-phone-runs-needs-no-node',
      { path: '^(domain/src|engine/src/pose|app/src)/', pathNot: TESTS },
      { dependencyTypes: ['core'] },
    ),
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '^(app/(ios|android|build)|functions/build)/|/node_modules/[.]',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
