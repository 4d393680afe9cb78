import { readFileSync } from 'node:fs';

function escapeAttribute(value: string): string {
  return value.replaceAll('&', '&amp;').replaceAll('"', '&quot;');
}

/** Fills in web/index.html. Paths are relative to the project root. */
export function renderPage(apiUrl: string, scriptUrl: string): string {
  return readFileSync('web/index.html', 'utf8')
    .replace('{{apiUrl}}', () => escapeAttribute(apiUrl))
    .replace('{{scriptUrl}}', () => escapeAttribute(scriptUrl));
}
