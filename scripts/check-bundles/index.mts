// Runs every step of a phone release build that needs no platform SDK.
import { rmSync } from 'node:fs';
import {
  findUnlinkedLibraries,
  listAndroidLibraries,
  readReactNativeConfig,
  runCodegen,
} from './autolinking.mts';
import { buildBundle, findSourceErrors } from './bundle.mts';
import { findPermissionErrors } from './permissions.mts';
import { OUTPUT_DIRECTORY, type Platform, PLATFORMS } from './project.mts';

const MAXIMUM_BYTECODE_MEGABYTES = 7;

function checkAutolinking(): string[] {
  const config = readReactNativeConfig();
  const androidLibraries = listAndroidLibraries(config);
  console.log(
    `autolinking: ${Object.keys(config.dependencies).length} packages, ${androidLibraries.length} Android libraries`
  );
  return [
    ...findUnlinkedLibraries(config),
    ...findPermissionErrors(androidLibraries),
  ];
}

function checkPlatform(platform: Platform): string[] {
  const generatedFileCount = runCodegen(platform);
  const bundle = buildBundle(platform);
  const megabytes = bundle.bytecodeByteCount / 1_000_000;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, ${bundle.sourcePaths.length} modules, ${generatedFileCount} codegen files`
  );

  const errors = findSourceErrors(bundle);
  if (generatedFileCount === 0) {
    errors.push('Codegen generated no file.');
  }
  if (megabytes > MAXIMUM_BYTECODE_MEGABYTES) {
    errors.push(`The bytecode exceeds ${MAXIMUM_BYTECODE_MEGABYTES} MB.`);
  }
  return errors.map((error) => `${platform}: ${error}`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const errors = [...checkAutolinking(), ...PLATFORMS.flatMap(checkPlatform)];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
}
