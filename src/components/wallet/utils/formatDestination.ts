/** Names a payout account, with no line break inside its masked number. */
export function formatDestination(
  institutionName: string,
  accountNumberMasked: string
): string {
  return `${institutionName} ${accountNumberMasked.replace(' ', '\u00a0')}`;
}
