export const SYMBOLOGIES = ["EAN13", "EAN8", "UPCA", "UPCE", "CODE128", "CODE39", "QR"] as const;

export type Symbology = (typeof SYMBOLOGIES)[number];
