import { braced, keyOf } from "./placeholders";

/** Header patterns of common English exports. The first match wins, so specific ones come first. */
const ROLE_PATTERNS = [
  ["other", /\b(e ?mail|phone|web|phonetic|cost|qty|quantity|class)\b/],
  ["firstName", /\b(first|given|fore) ?name$/],
  ["lastName", /\b(last|family|sur) ?name$/],
  ["street1", /\b(street|address)( line)? ?1$/],
  ["street2", /\b(flat|apt|apartment|suite|extended address|(address|street)( line)? ?2)$/],
  ["street3", /\b(po box|(address|street)( line)? ?3)$/],
  ["street", /\b(street|address)$/],
  ["country", /\bcountry$/],
  ["city", /\b(city|town)$/],
  ["state", /\b(state|province|county|region)$/],
  ["postcode", /\b(zip|zip ?code|post(al)? ?code)$/],
  ["price", /\bprice$/],
  ["barcode", /\b(barcode|ean|ean ?13|upc|gtin|isbn|tracking( id| number| code)?)$/],
  ["identifier", /\b(sku|order( id| number)?)$|^((product|item) )?code$/],
  ["name", /^((full|display|ship|shipping|recipient|customer|product|item) )?name$/],
  ["name", /^(product|item|recipient|customer|pupil|student|guest)$/],
] as const;

export type ColumnRole = (typeof ROLE_PATTERNS)[number][0];

/** The separator between two consecutive columns that share a line, by their roles. */
const SAME_LINE_SEPARATORS: Record<string, string> = {
  "firstName lastName": " ",
  "city state": ", ",
  "city postcode": " ",
  "state postcode": " ",
  "postcode city": " ",
};

export function getColumnRole(header: string): ColumnRole | undefined {
  const words = keyOf(header.replace(/[_-]/g, " "));
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Returns one column for each of `roles` that `headers` has. Shipping columns beat billing ones. */
export function findColumns(headers: readonly string[], roles: readonly ColumnRole[]): string[] {
  return roles.flatMap((role) => {
    const candidates = headers.filter((header) => getColumnRole(header) === role);
    return candidates.find((header) => /^(ship|deliver)/i.test(header)) ?? candidates[0] ?? [];
  });
}

/** Returns placeholder text with one column per line, except for the parts of a name or a city line. */
export function formatPlaceholders(columns: readonly string[]): string {
  const roles = columns.map(getColumnRole);
  const parts = columns.map((column, index) => {
    if (index === 0) return braced(column);
    return (SAME_LINE_SEPARATORS[`${roles[index - 1]} ${roles[index]}`] ?? "\n") + braced(column);
  });
  return parts.join("");
}
