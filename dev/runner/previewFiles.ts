import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { renderPage } from '../../scripts/web/page.ts';

export const PREVIEW_BUNDLE_FILE = 'build/preview/app.js';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript; charset=utf-8',
  '.ttf': 'font/ttf',
};

function findFile(pathname: string): string | null {
  const fileName = path.posix.basename(pathname);
  switch (pathname) {
    case '/app.css':
      return 'web/app.css';
    case '/app.js':
      return PREVIEW_BUNDLE_FILE;
    case '/panel.css':
      return 'dev/panel/panel.css';
    case `/fonts/${fileName}`:
      return `assets/fonts/${fileName}`;
    case `/photos/${fileName}`:
      return `server/dev/assets/${fileName}`;
    default:
      return null;
  }
}

/** Creates a middleware that serves the preview's page and static files. */
export function createPreviewMiddleware(apiUrl: string, scriptUrl: string) {
  return (
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void
  ): void => {
    const [pathname = '/'] = (request.url ?? '/').split('?');
    if (pathname === '/') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderPage(apiUrl, scriptUrl));
      return;
    }
    const file = findFile(pathname);
    const contentType = CONTENT_TYPES[path.extname(pathname)];
    if (file === null || contentType === undefined) {
      next();
      return;
    }
    readFile(file).then(
      (content) => response.setHeader('Content-Type', contentType).end(content),
      () => response.writeHead(404).end()
    );
  };
}
