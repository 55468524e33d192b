import type { Graphics } from "./graphics";
import { INKS } from "./inks";
import type { MeasureText } from "./marks";
import { shapeLine, SHAPING_SIZE } from "./text-line";

const MAX_REMEMBERED = 50_000;

// Latin, Greek, Cyrillic, common punctuation and CJK: a letter's advance depends on its neighbour
// alone. Scripts that join or reorder letters must be shaped whole.
const PAIRWISE = /^[ -\u02ff\u0370-\u0482\u1e00-\u1fff\u2010-\u2027\u20a0-\u20bf\u4e00-\u9fff]+$/;

/** Asks Skia each time. */
export function shapedWidth(graphics: Graphics): MeasureText {
  return (text, bold) => {
    const paragraph = shapeLine(graphics, { text, bold, color: INKS.black });
    const width = paragraph.getMaxIntrinsicWidth();
    paragraph.dispose();
    return width / SHAPING_SIZE;
  };
}

/**
 * Shaping is slow and a list holds thousands of different codes, but few different pairs of
 * letters. So a word is added up from its pairs, which keeps their kerning.
 */
export function createMeasure(shaped: MeasureText): MeasureText {
  const regular = faceMeasure((text) => shaped(text, false));
  const heavy = faceMeasure((text) => shaped(text, true));
  return (text, bold) => (bold ? heavy(text) : regular(text));
}

function faceMeasure(shaped: (text: string) => number): (text: string) => number {
  const widths = new Map<string, number>();
  const advances = new Map<number, number>();

  function sumOfPairs(text: string): number {
    let width = widthOf(text.charAt(0));
    for (let index = 1; index < text.length; index++) {
      const pair = (text.charCodeAt(index - 1) << 16) | text.charCodeAt(index);
      let advance = advances.get(pair);
      if (advance === undefined) {
        advance = shaped(text.slice(index - 1, index + 1)) - widthOf(text.charAt(index - 1));
        advances.set(pair, advance);
      }
      width += advance;
    }
    return width;
  }

  function widthOf(text: string): number {
    let width = widths.get(text);
    if (width === undefined) {
      width = text.length > 1 && PAIRWISE.test(text) ? sumOfPairs(text) : shaped(text);
      if (widths.size >= MAX_REMEMBERED) widths.clear();
      widths.set(text, width);
    }
    return width;
  }

  return widthOf;
}
