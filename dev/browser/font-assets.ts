import type { Font } from "../fonts";

/** Metro bundles only the files that are named in full. */
const FONT_URLS: Record<Font["file"], string> = {
  Roboto_400Regular: require("@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf"),
  Roboto_700Bold: require("@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf"),
  NotoSansSC_400Regular: require("@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf"),
  NotoSansKR_400Regular: require("@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf"),
  NotoSansArabic_400Regular: require("@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf"),
  NotoSansHebrew_400Regular: require("@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf"),
  NotoSansThai_400Regular: require("@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf"),
  NotoSansDevanagari_400Regular: require("@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf"),
  NotoEmoji_400Regular: require("@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf"),
};

export async function fetchFont({ file }: Font): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(FONT_URLS[file])).arrayBuffer());
}
