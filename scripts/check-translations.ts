import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  findTranslationProblems,
  flattenTexts,
  type Texts,
} from './translations/findProblems.ts';

async function loadTexts(language: string): Promise<Map<string, string>[]> {
  const files = globSync(`src/locales/${language}/**/*.ts`).filter(
    (file) => path.basename(file) !== 'index.ts'
  );
  return Promise.all(
    files.map(async (file) => {
      const exports = (await import(pathToFileURL(file).href)) as Record<
        string,
        Texts
      >;
      const isErrorFile = path.basename(path.dirname(file)) === 'errors';
      const prefix = isErrorFile ? 'errors' : path.basename(file, '.ts');
      return flattenTexts(Object.values(exports)[0] ?? {}, prefix);
    })
  );
}

const sourceCode = globSync('src/**/*.{ts,tsx}')
  .filter((file) => !/^src.locales|\.test\.tsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

const problems = findTranslationProblems(
  await loadTexts('en'),
  await loadTexts('fil'),
  sourceCode
);
problems.forEach((problem) => console.error(problem));
console.log(`Found ${problems.length} translation problems.`);
process.exitCode = problems.length === 0 ? 0 : 1;
