import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runReactNativeCli, withTemporaryDirectory } from './commands';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|benchmark|scripts|node_modules\/react-native-web)\/|\.test\.tsx?$/;

/** Metro writes one section for each module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Builds the release bundle, checks its sources, and compiles it to Hermes bytecode. */
export function checkBundle(platform: 'ios' | 'android'): void {
  withTemporaryDirectory((outputDirectory) => {
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    runReactNativeCli([
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ]);
    checkBundleSources(sourceMapPath);
    runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  });
}

function checkBundleSources(sourceMapPath: string): void {
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sourceMap.sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative('.', source));
  assert(sourcePaths.includes('index.js'), 'The source paths do not resolve against the project directory');

  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  assert(developmentPaths.length === 0, `The bundle has development code: ${developmentPaths.join(', ')}`);
}
