import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { i18n } from '../../locales';

/** Mounts `content` in web/index.html. */
export function renderRoot(content: ReactNode): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('The page has no #root element');
  }
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
  createRoot(container).render(content);
}
