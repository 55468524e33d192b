import type { Skia, SkTypefaceFontProvider } from "@shopify/react-native-skia";

/** Skia and its fonts are handed in, so the same drawing code runs in the app and in Node. */
export interface Graphics {
  skia: typeof Skia;
  fonts: SkTypefaceFontProvider;
  /** Families in `fonts`, in order of preference. The first has a regular and a bold face. */
  fontFamilies: string[];
}
