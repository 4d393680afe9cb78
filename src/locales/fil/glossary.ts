import type { glossary as english } from '../en/glossary';

export const glossary: typeof english = {};
