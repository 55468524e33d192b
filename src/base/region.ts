/** The defaults that follow the phone's region setting. */
export interface Region {
  unit: "mm" | "in";
  paper: "letter" | "a4";
  /** A dayjs format. */
  dateFormat: string;
}

interface Locale {
  languageTag: string;
  regionCode: string | null;
}

// The regions for which Unicode CLDR gives US Letter as the paper size.
const LETTER_REGIONS = new Set("BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" "));

export function regionOf({ languageTag, regionCode }: Locale): Region {
  return {
    unit: regionCode === "US" || regionCode === "CA" ? "in" : "mm",
    paper: LETTER_REGIONS.has(regionCode ?? "") ? "letter" : "a4",
    // On iOS the tag is the preferred language, whose region may not be the phone's.
    dateFormat: dateFormatOf(
      regionCode ? `${languageTag.split("-")[0]}-${regionCode}` : languageTag,
    ),
  };
}

/** Reads the order and separator off a date whose three parts all differ. */
function dateFormatOf(languageTag: string): string {
  const sample = new Date(2033, 10, 22).toLocaleDateString(languageTag, {
    calendar: "gregory",
    numberingSystem: "latn",
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
  if (sample.startsWith("2033")) return "YYYY-MM-DD";
  if (sample.startsWith("11")) return "MM/DD/YYYY";
  return sample.includes(".") ? "DD.MM.YYYY" : "DD/MM/YYYY";
}
