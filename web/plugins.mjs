import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { scriptFonts } from '../src/domain/pdf/scriptFonts.js';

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

const fontFiles = Object.values(scriptFonts).map(
  ({ fileName, modulePath }) => ({
    fileName: `fonts/${fileName}`,
    path: createRequire(import.meta.url).resolve(modulePath),
  }),
);

export const pdfFonts = () => ({
  name: 'pdf-fonts',
  async generateBundle() {
    for (const { fileName, path } of fontFiles) {
      this.emitFile({ type: 'asset', fileName, source: await readFile(path) });
    }
  },
});

export const serviceWorker = () => ({
  name: 'service-worker',
  async writeBundle({ dir }, bundle) {
    const fontNames = fontFiles.map(({ fileName }) => fileName);
    const listFiles = (names, contents) => ({
      id: contents
        .reduce((hash, part) => hash.update(part), createHash('sha256'))
        .digest('hex'),
      files: names.map(name => (name === 'index.html' ? '/' : `/${name}`)),
    });
    const names = Object.keys(bundle)
      .filter(name => !fontNames.includes(name))
      .sort();
    const build = {
      // Every other file has a hash of its content in its name.
      app: listFiles(names, [names.join(), bundle['index.html'].source]),
      fonts: listFiles(
        fontNames,
        fontNames.map(name => bundle[name].source),
      ),
    };
    const source = await readFile(new URL('serviceWorker.js', import.meta.url));
    await writeFile(
      join(dir, 'service-worker.js'),
      `const BUILD = ${JSON.stringify(build)};\n${source}`,
    );
  },
});
