/** Text that already starts with the guard gets another, so that taking one off always gives the original. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** A spreadsheet shows this as text instead of running it. */
export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string): string =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
