import type { Graphics } from "@/drawing/graphics";

/**
 * Skia has no system fonts in a browser or in Node. These stand in for Android's, on the canvas and
 * in the PDF alike.
 */
export const FONTS = [
  { file: "Roboto_400Regular", family: "roboto" },
  { file: "Roboto_700Bold", family: "roboto" },
  { file: "NotoSansSC_400Regular", family: "noto-sans-sc" },
  { file: "NotoSansKR_400Regular", family: "noto-sans-kr" },
  { file: "NotoSansArabic_400Regular", family: "noto-sans-arabic" },
  { file: "NotoSansHebrew_400Regular", family: "noto-sans-hebrew" },
  { file: "NotoSansThai_400Regular", family: "noto-sans-thai" },
  { file: "NotoSansDevanagari_400Regular", family: "noto-sans-devanagari" },
  { file: "NotoEmoji_400Regular", family: "noto-emoji" },
] as const;

export type Font = (typeof FONTS)[number];

export async function loadGraphics(
  skia: Graphics["skia"],
  read: (font: Font) => Promise<Uint8Array>,
): Promise<Graphics> {
  const fonts = skia.TypefaceFontProvider.Make();
  await Promise.all(
    FONTS.map(async (font) => {
      const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
        skia.Data.fromBytes(await read(font)),
      );
      if (!typeface) throw new Error(`${font.file} is not a font`);
      fonts.registerFont(typeface, font.family);
    }),
  );
  return { skia, fonts, fontFamilies: [...new Set(FONTS.map((font) => font.family))] };
}
