export interface Texts {
  [key: string]: string | Texts;
}

const PLURAL_SUFFIX = /_(zero|one|other)$/;

export function flattenTexts(
  texts: Texts,
  prefix: string
): Map<string, string> {
  return new Map(
    Object.entries(texts).flatMap(([key, value]): [string, string][] =>
      typeof value === 'string'
        ? [[`${prefix}.${key}`, value]]
        : [...flattenTexts(value, `${prefix}.${key}`)]
    )
  );
}

function listPlaceholders(text: string): string {
  return [...new Set(text.match(/\{\{[^}]+\}\}|<\w+>/g))].sort().join(' ');
}

/** Keys appear as string literals, or as templates such as `loans.${status}`. */
function createUsageTest(sourceCode: string): (key: string) => boolean {
  const literals = new Set(sourceCode.match(/(?<=['"])[\w.-]+(?=['"])/g));
  const templates = (sourceCode.match(/(?<=`)[a-z]+\.[^`\n]*(?=`)/g) ?? []).map(
    (template) =>
      template
        .split(/\$\{[^}]*\}/)
        .map((part) => part.replace(/\W/g, '\\$&'))
        .join('[^.]+')
  );
  const pattern = new RegExp(`^(${templates.join('|')})$`);
  return (key) =>
    // `errors.${code}` matches any key, so the code itself has to appear.
    key.startsWith('errors.')
      ? literals.has(key.slice('errors.'.length))
      : literals.has(key) || pattern.test(key);
}

/** Takes one map per translation file, and the app's concatenated source. */
export function findTranslationProblems(
  englishFiles: Map<string, string>[],
  filipinoFiles: Map<string, string>[],
  sourceCode: string
): string[] {
  const filipino = new Map(filipinoFiles.flatMap((file) => [...file]));
  const isUsed = createUsageTest(sourceCode);
  const englishKeys = new Set<string>();
  const problems: string[] = [];

  for (const [key, text] of englishFiles.flatMap((file) => [...file])) {
    const translation = filipino.get(key);
    if (englishKeys.has(key)) {
      problems.push(`${key} is defined in two files`);
    } else if (!text || !translation) {
      problems.push(`${key} has no ${text ? 'Filipino' : 'English'} text`);
    } else if (
      !key.endsWith('_one') &&
      listPlaceholders(text) !== listPlaceholders(translation)
    ) {
      problems.push(`${key} has different placeholders in the two languages`);
    }
    if (!isUsed(key) && !isUsed(key.replace(PLURAL_SUFFIX, ''))) {
      problems.push(`${key} is never used`);
    }
    englishKeys.add(key);
  }
  for (const key of filipino.keys()) {
    if (!englishKeys.has(key)) {
      problems.push(`${key} has no English text`);
    }
  }
  return problems;
}
