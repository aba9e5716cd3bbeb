/** Phones decode QR codes themselves. */
export function prepareDecoder(): void {}
