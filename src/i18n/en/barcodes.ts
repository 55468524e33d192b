export const barcodes = {} as const;
