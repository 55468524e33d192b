import type { SkParagraph, SkParagraphBuilder } from "@shopify/react-native-skia";
import type { Graphics } from "./graphics";
import type { TextMark } from "./marks";

/** Text is shaped once at this size and then scaled, so a width is proportional to its size. */
export const SHAPING_SIZE = 100;

const STARTS_RIGHT_TO_LEFT = /^[^\p{L}]*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** Both painters set lines left to right, so a Hebrew or Arabic line says its own direction. */
export function withDirection(text: string): string {
  return STARTS_RIGHT_TO_LEFT.test(text) ? `\u202b${text}\u202c` : text;
}

// Each builder counts as a megabyte towards garbage collection, so one serves every line.
const builders = new WeakMap<Graphics, SkParagraphBuilder>();

/** One line as a Skia paragraph, which unlike plain Skia text falls back to other fonts. */
export function shapeLine(
  graphics: Graphics,
  { text, bold, color }: Pick<TextMark, "text" | "bold" | "color">,
): SkParagraph {
  const { skia, fonts, fontFamilies } = graphics;
  const builder =
    builders.get(graphics) ?? skia.ParagraphBuilder.Make({ disableHinting: true }, fonts);
  builders.set(graphics, builder);
  builder.reset();
  const paragraph = builder
    .pushStyle({
      color: skia.Color(color),
      fontFamilies,
      fontSize: SHAPING_SIZE,
      fontStyle: { weight: bold ? 700 : 400 },
    })
    .addText(withDirection(text))
    .build();
  paragraph.layout(1e7);
  return paragraph;
}
