const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+$/;

/** Parses a typed number with a decimal point or comma. "1,440" is 1440. Returns `null` for any other text. */
export function parseNumber(text: string): number | null {
  const signedText = text.trim().replace(/^[−–]/, '-');
  const decimalText = signedText.replace(/,/g, GROUPED_THOUSANDS_PATTERN.test(signedText) ? '' : '.');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : null;
}
