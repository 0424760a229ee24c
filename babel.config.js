// pdfkit mentions import.meta, which Hermes cannot parse. It reads it only to
// find a colour profile that our documents do not use.
const withoutImportMeta = ({ types }) => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') {
        path.replaceWith(types.objectExpression([]));
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [withoutImportMeta, 'react-native-worklets/plugin'],
  overrides: [require('./reactCompiler.config')],
};
