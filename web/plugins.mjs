import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// The sheet's animations find their inputs through this Babel plugin. Nothing else needs Babel.
export const worklets = () => ({
  name: 'worklets',
  transform: {
    filter: {
      id: /@gorhom\/bottom-sheet\/.*\.js$/,
      code: /useAnimated|useDerivedValue|'worklet'/,
    },
    handler: async (source, filename) => {
      const { code } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map: null };
    },
  },
});

export const serviceWorker = () => ({
  name: 'service-worker',
  async writeBundle({ dir }, bundle) {
    const files = Object.keys(bundle)
      .map(file => (file === 'index.html' ? '/' : `/${file}`))
      .sort();
    // Every other file has a hash of its content in its name.
    const id = createHash('sha256')
      .update(files.join() + bundle['index.html'].source)
      .digest('hex');
    const source = await readFile(new URL('serviceWorker.js', import.meta.url));
    await writeFile(
      join(dir, 'service-worker.js'),
      `const BUILD = ${JSON.stringify({ id, files })};\n${source}`,
    );
  },
});
