import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  type Platform,
  PLATFORMS,
  runPackageBinary,
} from './project.mts';

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } | null; ios?: unknown } }
  >;
}

interface ExpoResolution {
  modules: { projects?: { sourceDir: string }[] }[];
}

export function readReactNativeConfig(): ReactNativeConfig {
  return JSON.parse(
    runPackageBinary('react-native', ['config'])
  ) as ReactNativeConfig;
}

/** A library that links on one platform only would crash on the other. */
export function findUnlinkedLibraries(config: ReactNativeConfig): string[] {
  return Object.entries(config.dependencies).flatMap(([name, { platforms }]) =>
    PLATFORMS.filter((platform) => !platforms[platform]).map(
      (platform) => `${name} is not autolinked on ${platform}.`
    )
  );
}

/** Lists the Gradle projects that React Native and Expo add to the app. */
export function listAndroidLibraries(config: ReactNativeConfig): string[] {
  const expoResolution = JSON.parse(
    runPackageBinary('expo-modules-autolinking', [
      'resolve',
      '--platform=android',
      '--json',
    ])
  ) as ExpoResolution;

  const projects = [
    ...Object.values(config.dependencies).flatMap(
      ({ platforms }) => platforms.android ?? []
    ),
    ...expoResolution.modules.flatMap((module) => module.projects ?? []),
  ];
  return [...new Set(projects.map(({ sourceDir }) => sourceDir))];
}

/** Returns the number of generated files. */
export function runCodegen(platform: Platform): number {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runPackageBinary('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  return readdirSync(outputPath, {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile()).length;
}
