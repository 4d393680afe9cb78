/** Keeps an abbreviation with the name after it: "Ma. Niña Cruz" gives "Ma. Niña". */
export function getFirstName(fullName: string): string {
  const [first = '', second = ''] = fullName.trim().split(/\s+/);
  return first.endsWith('.') ? `${first} ${second}`.trim() : first;
}
