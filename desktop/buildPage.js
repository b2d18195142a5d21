import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import {context} from 'esbuild';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const WORKLET_LIBRARY_PATTERN =
  /react-native-(reanimated|worklets|gesture-handler)/;

const workletsPlugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({filter: /\.js$/}, async ({path: filename}) => {
      if (filename.includes('node_modules')) {
        return undefined;
      }
      const source = await readFile(filename, 'utf8');
      if (!WORKLET_LIBRARY_PATTERN.test(source)) {
        return undefined;
      }
      const {code} = await transformAsync(source, {
        filename,
        cwd: PROJECT_DIRECTORY,
        configFile: false,
        sourceMaps: 'inline',
        parserOpts: {plugins: ['jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {contents: code, loader: 'jsx'};
    });
  },
};

/**
 * Bundles the app for a browser window. `build()` resolves to a Map from file
 * name to bytes, and is incremental after its first call.
 */
export async function createPageBuilder({entryPoint, isProduction}) {
  const buildContext = await context({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: {
      app: entryPoint,
      captureWorklet: 'desktop/browser/audio/captureWorklet.js',
      page: 'desktop/browser/page.css',
      index: 'desktop/browser/index.html',
      icon: 'assets/icon.svg',
    },
    outdir: 'build/page',
    write: false,
    bundle: true,
    minify: isProduction,
    sourcemap: !isProduction,
    logLevel: 'error',
    jsx: 'automatic',
    loader: {
      '.js': 'jsx',
      '.png': 'dataurl',
      '.ttf': 'file',
      '.html': 'copy',
      '.svg': 'copy',
    },
    alias: {'react-native': 'react-native-web'},
    // .web.js selects the libraries' own browser files.
    resolveExtensions: ['.web.js', '.js', '.json'],
    define: {__DEV__: String(!isProduction), global: 'globalThis'},
    plugins: [workletsPlugin],
  });

  return {
    async build() {
      const {outputFiles} = await buildContext.rebuild();
      return new Map(
        outputFiles.map(file => [path.basename(file.path), file.contents]),
      );
    },
    dispose: () => buildContext.dispose(),
  };
}

export async function buildProductionPage(entryPoint) {
  const builder = await createPageBuilder({entryPoint, isProduction: true});
  try {
    return await builder.build();
  } finally {
    await builder.dispose();
  }
}
