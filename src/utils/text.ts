const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i;

/** "+639171234567" gives "0917 123 4567". Any other shape is returned as is. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+63(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}

/** `formatPhone` with non-breaking spaces, for a number inside a sentence. */
export function formatInlinePhone(phone: string): string {
  return formatPhone(phone).replaceAll(' ', '\u00a0');
}

/** The first letters of the first and last names, ignoring a suffix such as Jr. */
export function getInitials(fullName: string): string {
  const letters = fullName
    .split(/[\s,]+/)
    .filter((word) => word !== '' && !NAME_SUFFIX.test(word))
    .map((word) => Array.from(word)[0]);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}
