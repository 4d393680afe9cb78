export interface DocumentSection {
  title?: string;
  /** Column names. Without them, each row is a label and a value. */
  header?: string[];
  rows: string[][];
}

export interface HtmlDocument {
  title: string;
  paragraphs?: string[];
  sections: DocumentSection[];
}

const STYLESHEET = [
  'body{font:15px/1.5 system-ui,sans-serif;max-width:40em;margin:auto;padding:20px}',
  'table{width:100%;border-collapse:collapse;margin:16px 0}',
  'td,th{padding:8px 4px;border-bottom:1px solid silver;text-align:right}',
  'td:first-child,th:first-child{text-align:left}',
].join('');

function renderText(tag: string, text: string): string {
  const escaped = text.replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`
  );
  return `<${tag}>${escaped}</${tag}>`;
}

function renderRow(cellTag: 'td' | 'th', cells: string[]): string {
  return `<tr>${cells.map((cell) => renderText(cellTag, cell)).join('')}</tr>`;
}

function renderSection({ title, header, rows }: DocumentSection): string {
  return [
    title ? renderText('h2', title) : '',
    '<table>',
    header ? renderRow('th', header) : '',
    ...rows.map((row) => renderRow('td', row)),
    '</table>',
  ].join('');
}

/** Builds a self-contained page. Every string is escaped, so users' text stays text. */
export function buildHtmlDocument({
  title,
  paragraphs = [],
  sections,
}: HtmlDocument): string {
  return [
    '<!doctype html><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width">',
    renderText('title', title),
    `<style>${STYLESHEET}</style>`,
    renderText('h1', title),
    ...paragraphs.map((paragraph) => renderText('p', paragraph)),
    ...sections.map(renderSection),
  ].join('\n');
}
