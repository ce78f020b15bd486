/** EAN-8 to GTIN-14. People type the gaps that are printed between the digits. */
export function readBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d{8,14}$/.test(digits) ? normaliseBarcode(digits) : null;
}

/** Open Food Facts' rule, under which the UPC-A and EAN-13 forms of a code are one key. */
export function normaliseBarcode(digits: string): string {
  const bare = digits.replace(/^0+/, '');
  return bare.padStart(bare.length <= 8 ? 8 : 13, '0');
}

const hasRightCheckDigit = (code: string): boolean =>
  [...code].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0) % 10 === 0;

/** UPC-E leaves out a run of zeros, and its last digit says where. */
function restoreZeros(short: string): string {
  const place = Number(short[5]);
  if (place <= 2) return `${short.slice(0, 2)}${place}0000${short.slice(2, 5)}`;
  if (place <= 4) return `${short.slice(0, place)}00000${short.slice(place, 5)}`;
  return `${short.slice(0, 5)}0000${place}`;
}

/** The keys to try for a normalised barcode: itself, then its UPC-A form if it can be a UPC-E. */
export function barcodeKeys(barcode: string): string[] {
  if (!/^[01]\d{7}$/.test(barcode)) return [barcode];
  const expanded = `${barcode[0]}${restoreZeros(barcode.slice(1, 7))}${barcode[7]}`;
  return hasRightCheckDigit(expanded) ? [barcode, normaliseBarcode(expanded)] : [barcode];
}
