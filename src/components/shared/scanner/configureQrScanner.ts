/** Phones decode QR codes natively. */
export function configureQrScanner(): void {}
