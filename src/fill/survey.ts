import type { Pace } from "@/base/pace";
import type { Entries, Needs } from "./entries";
import { keyOf } from "./placeholders";
import { MAX_LABELS } from "./schema";

export interface Survey {
  /** The entries that make a label, as far as one print goes. */
  indexes: number[];
  /** The place in `indexes` of the one with the most text. */
  longest: number;
}

export async function surveyEntries(entries: Entries, needs: Needs, pace: Pace): Promise<Survey> {
  const keys = needs.placeholders.map(keyOf);
  const survey: Survey = { indexes: [], longest: 0 };
  let most = -1;
  for (let index = 0; index < entries.length && survey.indexes.length < MAX_LABELS; index++) {
    if (pace.due()) await pace.rest(index / entries.length);
    const entry = entries.at(index);
    if (!entry || entry.copies === 0) continue;
    const length = keys.reduce((sum, key) => sum + (entry.values.placeholder(key)?.length ?? 0), 0);
    if (length > most) [most, survey.longest] = [length, survey.indexes.length];
    survey.indexes.push(index);
  }
  return survey;
}
