// Han, kana and full-width forms. Korean is written with spaces and wraps at them.
const WIDE = String.raw`\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\uff00-\uff9f\u{20000}-\u{3ffff}`;
const OPENING = "(（「『【〈《“‘";
const CLOSING = String.raw`,.!?)、。，．！？：；）」』】〉》”’ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ\p{M}`;

const MAY_HOLD_WIDE = /[\u2e80-\uffff]/;
const UNBREAKABLE = new RegExp(`[${OPENING}]{0,4}(?:[${WIDE}]|[^${WIDE}]+)[${CLOSING}]*`, "gu");

const MODIFIERS = String.raw`[\p{M}\u{1f3fb}-\u{1f3ff}]*`;
const CHARACTER = new RegExp(
  String.raw`[\u{1f1e6}-\u{1f1ff}]{2}|[^]${MODIFIERS}(?:\u200d[^]${MODIFIERS})*`,
  "gu",
);

export function mayBreakBetweenCharacters(text: string): boolean {
  return MAY_HOLD_WIDE.test(text);
}

/** Splits between Chinese and Japanese characters, keeping punctuation with its neighbour. */
export function splitBetweenWide(word: string): string[] {
  return word.match(UNBREAKABLE) ?? [];
}

/** Splits a code or an address after its hyphens, slashes and the like. */
export function splitAfterJoints(word: string): string[] {
  return word.match(/[^-/_@]+[-/_@]*|[-/_@]+/g) ?? [];
}

/** Characters as a reader counts them. Hermes has no Intl.Segmenter. */
export function splitCharacters(word: string): string[] {
  return word.match(CHARACTER) ?? [];
}
