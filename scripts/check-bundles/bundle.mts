import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  type Platform,
  PROJECT_ROOT,
  runCommand,
  runPackageBinary,
} from './project.mts';

const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

const NON_RELEASE_SOURCE_PATTERN =
  /^(dev|test|src\/services\/browser|node_modules\/react-native-web)\/|^src\/.*\.test\./;

export interface Bundle {
  bytecodeByteCount: number;
  /** Every module in the bundle, relative to the project root. */
  sourcePaths: string[];
}

/** Uses the flags of the Gradle and Xcode release builds. */
export function buildBundle(platform: Platform): Bundle {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const scriptPath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(directory, 'index.hbc');
  mkdirSync(directory, { recursive: true });

  runPackageBinary('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);

  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  const sources = sections.flatMap(({ map }) => map.sources);
  return {
    bytecodeByteCount: statSync(bytecodePath).size,
    sourcePaths: sources.map((source) => path.relative(PROJECT_ROOT, source)),
  };
}

export function findSourceErrors({ sourcePaths }: Bundle): string[] {
  // Without this, a change in the source map's path format would pass unnoticed.
  if (!sourcePaths.includes('src/App.tsx')) {
    return ['The source map does not list src/App.tsx.'];
  }
  return sourcePaths
    .filter((sourcePath) => NON_RELEASE_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `The release bundle contains ${sourcePath}.`);
}
