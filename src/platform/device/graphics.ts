import { FontStyle, Skia } from "@shopify/react-native-skia";
import type { Graphics } from "@/drawing/graphics";

const SYSTEM_FAMILY = "sans-serif";

/**
 * On iOS only `matchFamilyStyle` resolves the family's name, so the faces are looked up here and
 * registered. Paragraphs still fall back on the system's fonts for other scripts and emoji.
 */
export function createGraphics(): Graphics {
  const system = Skia.FontMgr.System();
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const style of [FontStyle.Normal, FontStyle.Bold]) {
    fonts.registerFont(system.matchFamilyStyle(SYSTEM_FAMILY, style), SYSTEM_FAMILY);
  }
  return { skia: Skia, fonts, fontFamilies: [SYSTEM_FAMILY] };
}
