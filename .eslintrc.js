const hardware = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@swan-io/*',
  'react-native-background-*',
  'react-native-camera-kit',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-webview',
];
const views = ['screens', 'components', 'navigation'];
const behindActions =
  '/^(replica|api|sync|save|drafts|changes|directory|user|organisation)$/';
const react = ['react', 'react-*', '@react-*', 'recoil'];

// A folder of the domain may import only those before it.
const domainOrder = [
  'language',
  'spelling',
  'errors',
  'records',
  'damage',
  'catalog',
  'orders',
  'search',
  'accounts',
  'tags',
  'rooms',
  'inventory',
  'custody',
  'documents',
  'pdf',
  'merge',
  'notices',
  'passing',
  'office',
];
const outsideDomain = [
  ...views,
  'store',
  'sync',
  'db',
  'api',
  'device',
  'config',
  'theme',
  'utils',
];

const mayNotImport = (files, folders, packages) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [
              ...folders.flatMap(name => [`**/../${name}`, `**/src/${name}`]),
              ...packages,
            ],
            message: 'Imports run one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

// Users' text must not be able to make a pattern slow.
const slowPatterns = level => ({
  'regexp/no-super-linear-backtracking': level,
  'regexp/no-super-linear-move': level,
});

// Words that would be shown without passing through the translator.
const shownName =
  '/^(aria-label|label|title|subtitle|message|detail|placeholder|hint|caption|alt|instead|\\w+(Label|Title|Message))$/';
const words =
  '/^(?!\\s*(Moving Inventory|moves.example.com)\\s*$).*[A-Za-z]{2}/s';
const shownPlaces = [
  `JSXAttribute[name.name=${shownName}]`,
  `JSXAttribute[name.name=${shownName}] > JSXExpressionContainer`,
  'JSXElement > JSXExpressionContainer',
  `Property[key.name=${shownName}]`,
  `AssignmentPattern[left.name=${shownName}]`,
  'CallExpression[callee.name=/^(showToast|showError)$/]',
];
const choice = ':matches(ConditionalExpression, LogicalExpression)';
const untranslatedText = [
  `JSXText[value=${words}]`,
  ...['', `${choice} >`, `${choice} > ${choice} >`].flatMap(branch =>
    [
      `Literal[value=${words}]`,
      `TemplateLiteral > TemplateElement[value.cooked=${words}]`,
    ].map(text => `:matches(${shownPlaces.join(', ')}) > ${branch} ${text}`),
  ),
].map(selector => ({
  selector,
  message: 'Show text through t(): see docs/languages.md.',
}));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { TextDecoder: 'readonly', TextEncoder: 'readonly' },
  plugins: ['import', 'regexp'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: slowPatterns('error'),
  ignorePatterns: ['web/dist/', '*.generated.js'],
  overrides: [
    {
      files: ['src/domain/**', 'server/**'],
      rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
    },
    {
      files: ['__tests__/**', 'e2e/**', 'bench/**', 'scripts/**', 'web/**'],
      rules: slowPatterns('off'),
    },
    { files: ['*.web.js', 'web/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', '*.mjs'],
      env: { node: true },
    },
    { files: ['__tests__/**'], env: { node: true, jest: true } },
    mayNotImport(
      views.map(folder => `src/${folder}/**`),
      ['sync', 'db', 'api'],
      hardware,
    ),
    {
      files: views.map(folder => `src/${folder}/**`),
      rules: {
        'no-restricted-syntax': [
          'error',
          ...[
            `MemberExpression[object.name='workspace'][property.name=${behindActions}]`,
            `MemberExpression[object.callee.name='useWorkspace'][property.name=${behindActions}]`,
            `VariableDeclarator:matches([init.name='workspace'], [init.callee.name='useWorkspace']) > ObjectPattern > Property[key.name=${behindActions}]`,
            `ImportSpecifier[imported.name=/^useSyncExternalStore/]`,
          ].map(selector => ({
            selector,
            message:
              'Read with useSelected, and write through an action: see docs/architecture.md.',
          })),
          ...untranslatedText,
        ],
      },
    },
    mayNotImport(['src/store/**'], views, hardware),
    mayNotImport(['src/sync/**'], [...views, 'store'], hardware),
    mayNotImport(
      ['src/db/**', 'src/api/**'],
      [...views, 'store', 'sync'],
      hardware,
    ),
    mayNotImport(
      ['src/device/**'],
      [...views, 'store', 'sync', 'db', 'api'],
      [],
    ),
    {
      files: ['server/**', 'src/domain/**'],
      plugins: ['import'],
      rules: {
        'import/no-extraneous-dependencies': [
          'error',
          { devDependencies: false, packageDir: __dirname },
        ],
      },
    },
    mayNotImport(['server/**'], outsideDomain, react),
    mayNotImport(['src/domain/**'], [...outsideDomain, 'server'], react),
    ...domainOrder.map((folder, at) =>
      mayNotImport(
        [`src/domain/${folder}/**`],
        [...outsideDomain, 'server', ...domainOrder.slice(at + 1)],
        react,
      ),
    ),
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value=/^node:/]',
            message: 'The domain also runs on phones, which have no Node.',
          },
        ],
      },
    },
  ],
};
