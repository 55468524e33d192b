import { fold } from "@/base/fold";
import type { LabelIcon } from "./icon-set";

export interface NamedIcon {
  icon: LabelIcon;
  fullName: string;
  synonyms: string[];
}

/** Shorter terms are prefixes of too many words to count as a partial match. */
const MIN_PARTIAL_TERM_LENGTH = 3;

/**
 * Returns the icons that match every term of `query`, name matches first. If there are none, it
 * returns those that match any term, in the order of the terms.
 */
export function searchIcons(icons: readonly NamedIcon[], query: string): NamedIcon[] {
  const terms = splitWords(query);
  const fullMatches = filterByTerms(icons, terms);
  if (fullMatches.length > 0) return fullMatches;
  const longTerms = terms.filter((term) => term.length >= MIN_PARTIAL_TERM_LENGTH);
  return [...new Set(longTerms.flatMap((term) => filterByTerms(icons, [term])))];
}

function filterByTerms(icons: readonly NamedIcon[], terms: string[]): NamedIcon[] {
  function matchesAllTerms(text: string): boolean {
    const words = splitWords(text);
    return terms.every((term) => words.some((word) => matchesWord(term, word)));
  }
  return icons
    .filter(({ fullName, synonyms }) => matchesAllTerms([fullName, ...synonyms].join(" ")))
    .sort((a, b) => Number(matchesAllTerms(b.fullName)) - Number(matchesAllTerms(a.fullName)));
}

function splitWords(text: string): string[] {
  return fold(text)
    .split(/[\s-]+/)
    .filter(Boolean);
}

/** Whether `term` is a prefix or a plural of `word`. */
function matchesWord(term: string, word: string): boolean {
  return (
    word.startsWith(term) || [`${word}s`, `${word}es`, word.replace(/y$/, "ies")].includes(term)
  );
}
