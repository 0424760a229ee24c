// Metro, Jest and Vite all compile the same files in the same way.
module.exports = {
  test: /^(?!.*node_modules).*[\\/]src[\\/](components|navigation|screens|store(?![\\/]actions))[\\/].*\.js$/,
  plugins: [
    [
      'babel-plugin-react-compiler',
      // Otherwise a handler's `chosen.id` is read on every render, even while
      // `chosen` is null.
      { environment: { enableTreatFunctionDepsAsConditional: true } },
    ],
  ],
};
