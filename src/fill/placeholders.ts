const PLACEHOLDER = /\{([^{}\n]+)\}/;

export const NUMBER_PLACEHOLDER = "number";

/** One label's value for a placeholder's `keyOf`, or undefined where nothing fills it. */
export type ValueOf = (key: string) => string | undefined;

/** Placeholders and columns match whatever their letter case or outer spaces. */
export function keyOf(name: string): string {
  return name.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
}

export function braced(name: string): string {
  return `{${name}}`;
}

export function placeholdersIn(text: string): string[] {
  return text
    .split(PLACEHOLDER)
    .filter((part, index) => index % 2 === 1 && part.trim() !== "")
    .map((name) => name.trim());
}

interface Slot {
  key: string;
  typed: string;
  after: string;
}

/**
 * Parses `text` once and returns a function that fills it for one label. Values are never parsed as
 * placeholders, and a line that its placeholders leave blank is dropped.
 */
export function compileText(text: string): (valueOf: ValueOf) => string {
  const lines = text.split("\n").map(compileLine);
  return (valueOf) => {
    const filled: string[] = [];
    for (const { lead, slots } of lines) {
      let line = lead;
      let endsWithEmptyValue = false;
      for (const { key, typed, after } of slots) {
        const value = valueOf(key) ?? typed;
        if (value === "" && after.startsWith(",") && !line.endsWith(", ")) line = line.trimEnd();
        line += value === "" ? trimLeadingSeparator(after, line) : value + after;
        endsWithEmptyValue = value === "" && after === "";
      }
      if (endsWithEmptyValue) line = line.replace(/, ?$/, "");
      if (slots.length === 0 || line.trim() !== "") filled.push(line);
    }
    return filled.join("\n");
  };
}

/**
 * Returns `literal`, which follows an empty value, without a leading comma or space that would start
 * `line` or repeat the separator at its end.
 */
function trimLeadingSeparator(literal: string, line: string): string {
  if (line === "" || line.endsWith(", ")) return literal.replace(/^,? ?/, "");
  return line.endsWith(" ") && literal.startsWith(" ") ? literal.slice(1) : literal;
}

function compileLine(line: string): { lead: string; slots: Slot[] } {
  const [lead = "", ...rest] = line.split(PLACEHOLDER);
  const slots = rest.flatMap((name, index) =>
    index % 2 === 0
      ? [{ key: keyOf(name), typed: braced(name), after: rest[index + 1] ?? "" }]
      : [],
  );
  return { lead, slots };
}
