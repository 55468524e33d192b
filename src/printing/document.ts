/** Which WebView makes the PDF. They lay out pages differently. */
export type PrintPlatform = "ios" | "android";

/** What expo-print is handed. */
export interface PrintDocument {
  html: string;
  /** The page size in whole points. */
  widthPt: number;
  heightPt: number;
  pages: number;
}
