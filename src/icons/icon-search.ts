import { fold } from "@/base/fold";
import type { LabelIcon } from "./icon-set";

export interface NamedIcon {
  icon: LabelIcon;
  fullName: string;
  synonyms: string[];
}

/** The icons with a word for each word of the query, those that match by name first. */
export function searchIcons(icons: readonly NamedIcon[], query: string): NamedIcon[] {
  const wanted = wordsOf(query);
  const matches = (text: string) => {
    const words = wordsOf(text);
    return wanted.every((start) => words.some((word) => isFormOf(start, word)));
  };
  return icons
    .filter(({ fullName, synonyms }) => matches([fullName, ...synonyms].join(" ")))
    .sort((a, b) => Number(matches(b.fullName)) - Number(matches(a.fullName)));
}

function wordsOf(text: string): string[] {
  return fold(text)
    .split(/[\s-]+/)
    .filter(Boolean);
}

/** The beginning of the word, or its plural. */
function isFormOf(typed: string, word: string): boolean {
  return word.startsWith(typed) || typed === `${word}s` || typed === `${word}es`;
}
