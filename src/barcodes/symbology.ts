export const SYMBOLOGIES = ["EAN13", "EAN8", "UPCA", "UPCE", "CODE128", "CODE39", "QR"] as const;

export type Symbology = (typeof SYMBOLOGIES)[number];

/** The types that hold digits alone and end in a check digit. */
export function isRetail(symbology: Symbology): boolean {
  return symbology.startsWith("EAN") || symbology.startsWith("UPC");
}
