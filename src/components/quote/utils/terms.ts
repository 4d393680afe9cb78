import type { Schemas } from '../../../types';

const DEFAULT_TERM_MONTHS = 12;

/** The longest term of at most `termMonths`, or else the shortest on offer. */
export function findTerm(
  terms: Schemas['Pricing'][],
  termMonths = DEFAULT_TERM_MONTHS
): Schemas['Pricing'] | undefined {
  return (
    terms.filter((term) => term.termMonths <= termMonths).at(-1) ?? terms[0]
  );
}
