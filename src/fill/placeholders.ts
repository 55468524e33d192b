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

interface CompiledLine {
  lead: string;
  slots: Slot[];
}

/**
 * Parses `text` once and returns a function that fills it for one label. Values are never parsed as
 * placeholders, and a line that its placeholders leave blank is dropped. Unless `keepSeparators` is
 * set, an empty value also removes the comma or space next to it.
 */
export function compileText(
  text: string,
  { keepSeparators = false } = {},
): (valueOf: ValueOf) => string {
  const lines = text.split("\n").map(compileLine);
  return (valueOf) => {
    const filledLines: string[] = [];
    for (const line of lines) {
      const filled = fillLine(line, valueOf, keepSeparators);
      if (line.slots.length === 0 || filled.trim() !== "") filledLines.push(filled);
    }
    return filledLines.join("\n");
  };
}

function fillLine(
  { lead, slots }: CompiledLine,
  valueOf: ValueOf,
  keepSeparators: boolean,
): string {
  let line = lead;
  let endsWithEmptyValue = false;
  for (const { key, typed, after } of slots) {
    const value = valueOf(key) ?? typed;
    if (value !== "" || keepSeparators) {
      line += value + after;
      endsWithEmptyValue = false;
      continue;
    }
    if (after.startsWith(",") && !line.endsWith(", ")) line = line.trimEnd();
    line += trimLeadingSeparator(after, line);
    endsWithEmptyValue = after === "";
  }
  return endsWithEmptyValue ? line.replace(/, ?$/, "") : line;
}

/**
 * Returns `literal`, which follows an empty value, without a leading comma or space that would start
 * `line` or repeat the separator at its end.
 */
function trimLeadingSeparator(literal: string, line: string): string {
  if (line === "" || line.endsWith(", ")) return literal.replace(/^,? ?/, "");
  return line.endsWith(" ") && literal.startsWith(" ") ? literal.slice(1) : literal;
}

function compileLine(line: string): CompiledLine {
  const [lead = "", ...rest] = line.split(PLACEHOLDER);
  const slots = rest.flatMap((name, index) =>
    index % 2 === 0
      ? [{ key: keyOf(name), typed: braced(name), after: rest[index + 1] ?? "" }]
      : [],
  );
  return { lead, slots };
}
