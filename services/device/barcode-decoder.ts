/** Phones decode barcodes natively, so there is nothing to load. */
export const prepareBarcodeDecoder = (): Promise<void> => Promise.resolve();
