import { XMLParser } from 'fast-xml-parser';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './project.mts';

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];

/** Google Play forbids most of these in loan apps, and Gaan needs none. */
const FORBIDDEN_PERMISSION_PATTERN =
  /CONTACTS|EXTERNAL_STORAGE|READ_MEDIA|FINE_LOCATION|BACKGROUND_LOCATION|PHONE|CALL_LOG|SMS|RECORD_AUDIO|QUERY_ALL_PACKAGES/;

interface PermissionElement {
  'android:name': string;
  'tools:node'?: string;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => PERMISSION_TAGS.includes(tagName),
});

function readPermissions(manifestPath: string) {
  const { manifest } = parser.parse(readFileSync(manifestPath)) as {
    manifest: Record<string, PermissionElement[] | undefined>;
  };
  return PERMISSION_TAGS.flatMap((tagName) => manifest[tagName] ?? []).map(
    (element) => ({
      name: element['android:name'],
      isRemoved: element['tools:node'] === 'remove',
    })
  );
}

function listReleaseManifests(libraryDirectory: string): string[] {
  return globSync('**/{main,release}/AndroidManifest*.xml', {
    cwd: libraryDirectory,
    exclude: ['build/**'],
  }).map((manifestPath) => path.join(libraryDirectory, manifestPath));
}

/** The app's manifest must declare or remove every library permission. */
export function findPermissionErrors(libraryDirectories: string[]): string[] {
  const appPermissions = readPermissions(path.join(PROJECT_ROOT, APP_MANIFEST));
  const reviewedNames = new Set(appPermissions.map(({ name }) => name));

  const forbiddenErrors = appPermissions
    .filter(
      ({ name, isRemoved }) =>
        !isRemoved && FORBIDDEN_PERMISSION_PATTERN.test(name)
    )
    .map(({ name }) => `${APP_MANIFEST} declares the forbidden ${name}.`);

  const unreviewedErrors = libraryDirectories
    .flatMap(listReleaseManifests)
    .flatMap((manifestPath) =>
      readPermissions(manifestPath)
        .filter(({ name, isRemoved }) => !isRemoved && !reviewedNames.has(name))
        .map(
          ({ name }) =>
            `${path.relative(PROJECT_ROOT, manifestPath)} merges ${name}. Declare it in ${APP_MANIFEST}, or remove it there with tools:node="remove".`
        )
    );

  return [...forbiddenErrors, ...unreviewedErrors];
}
