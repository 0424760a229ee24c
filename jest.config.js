const inNode = ['domain', 'server', 'db', 'sync', 'contract', 'formats'];

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: inNode.map(
        folder => `<rootDir>/__tests__/${folder}/**/*.test.js`,
      ),
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
            plugins: ['babel-plugin-transform-import-meta'],
          },
        ],
      },
    },
  ],
};
