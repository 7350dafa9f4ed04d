// A directory may import from its own layer and from the layers below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['db', 'services', 'specs', 'localization', 'assets'],
  ['music', 'types', 'constants', 'utils'],
];

const toPaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

const developmentZone = {
  target: ['./src', './App.tsx', './index.js'],
  from: ['./dev', './__tests__', './e2e'],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'test-results/', 'ios/', 'vendor/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, developmentZone] },
    ],
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
      rules: { 'no-undef': 'off' },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**', 'App.tsx', 'dev/**'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['src/music/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react*', '@react*'] }],
      },
    },
  ],
};
