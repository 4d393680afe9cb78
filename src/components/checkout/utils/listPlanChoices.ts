import Decimal from 'decimal.js';
import type { Schemas } from '../../../types';

export interface PlanChoice {
  dealId: string;
  plan: Schemas['Pricing'];
}

/** Every term that some deal offers, shortest first. */
export function listTerms(offers: Schemas['StoreOffer'][]): number[] {
  const terms = offers.flatMap(({ plans }) =>
    plans.map(({ termMonths }) => termMonths)
  );
  return [...new Set(terms)].sort((first, second) => first - second);
}

/** Each deal's plan for `termMonths`, lowest total cost first. */
export function listPlanChoices(
  offers: Schemas['StoreOffer'][],
  termMonths: number | undefined
): PlanChoice[] {
  return offers
    .flatMap(({ dealId, plans }) => plans.map((plan) => ({ dealId, plan })))
    .filter(({ plan }) => plan.termMonths === termMonths)
    .sort((first, second) =>
      new Decimal(first.plan.totalCost).comparedTo(second.plan.totalCost)
    );
}
