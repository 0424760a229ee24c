import { transformAsync } from '@babel/core';
import compiler from '../reactCompiler.config.js';

export const reactCompiler = () => ({
  name: 'react-compiler',
  enforce: 'pre',
  transform: {
    filter: { id: compiler.test },
    handler: async (source, filename) => {
      const { code } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: compiler.plugins,
      });
      return { code, map: null };
    },
  },
});
