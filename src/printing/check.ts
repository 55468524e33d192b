import { type Pace, stageOf } from "@/base/pace";
import type { Label } from "@/design/compose";
import type { Flaw } from "@/design/compose-element";
import { countLabels, type FillFinding } from "@/fill/entries";
import { MAX_LABELS } from "@/fill/schema";
import type { Content } from "./job";

/** How far the first page looks for printable rows before it waits for the whole check. */
const PREVIEW_ROWS = 500;

export type Finding = Flaw | FillFinding;

export interface Problem {
  /** Null when it concerns every label. */
  row: number | null;
  finding: Finding;
}

/** An error's label is left out, a warning's is printed, and a note's line never was a label. */
export type Severity = "error" | "warning" | "note";

const SEVERITY: Record<Finding["kind"], Severity> = {
  "invalid-barcode": "error",
  "unfilled-barcode": "error",
  "bad-quantity": "error",
  "extra-cells": "error",
  unreadable: "error",
  "large-quantity": "error",
  overflow: "warning",
  "thin-bars": "warning",
  "unknown-ink": "warning",
  "covered-barcode": "warning",
  "hidden-by-barcode": "warning",
  "spreadsheet-error": "warning",
  "empty-text": "warning",
  "empty-design": "warning",
  "off-label": "warning",
  "missing-picture": "warning",
  "unmapped-placeholder": "warning",
  "missing-column": "warning",
  "unused-data": "warning",
  "unused-number": "warning",
  "set-aside": "note",
  "empty-row": "note",
};

export function severityOf({ kind }: Finding): Severity {
  return SEVERITY[kind];
}

/** How many rows have a problem of each severity, and the first of the worst problems. */
export function tally(problems: readonly Problem[]): {
  rows: Record<Severity, number>;
  worst: Problem | undefined;
} {
  const rows = { error: 0, warning: 0, note: 0 };
  const first: Partial<Record<Severity, Problem>> = {};
  const lastRow: Partial<Record<Severity, number | null>> = {};
  for (const problem of problems) {
    const severity = severityOf(problem.finding);
    if (problem.row === null || problem.row !== lastRow[severity]) rows[severity]++;
    lastRow[severity] = problem.row;
    first[severity] ??= problem;
  }
  return { rows, worst: first.error ?? first.warning ?? first.note };
}

export type Blocker =
  | { kind: "too-many"; total: number; cause: Problem | undefined }
  | { kind: "no-list" }
  | { kind: "no-labels"; cause: Problem | undefined };

export interface Checked {
  /** In print order. The copies of a row are the same object. */
  labels: Label[];
  problems: Problem[];
  /** Why nothing can be printed. */
  blocker: Blocker | null;
}

/** Composes every label far enough to know what is wrong with it. */
export async function checkLabels(content: Content, pace: Pace): Promise<Checked> {
  const { fill, entries, composer } = content;
  if (fill.mode === "list" && !fill.list)
    return { labels: [], problems: [], blocker: { kind: "no-list" } };
  const { total, largestEntry } = await countLabels(fill, entries, stageOf(pace, 0, 0.1));
  if (total > MAX_LABELS) {
    const problems: Problem[] = [];
    if (largestEntry?.row && largestEntry.copies > Math.max(fill.copies, MAX_LABELS / 2)) {
      const { row, copies: quantity } = largestEntry;
      problems.push({ row, finding: { kind: "large-quantity", quantity } });
    }
    return { labels: [], problems, blocker: { kind: "too-many", total, cause: problems[0] } };
  }

  const shared = composer.sharedFlaws.map((finding) => ({ row: null, finding }));
  const checked: Checked = { labels: [], problems: [...shared, ...entries.general], blocker: null };
  const isHopeless = composer.sharedFlaws.some(isError) || (total === 0 && fill.mode !== "list");
  const rows = isHopeless ? 0 : entries.length;
  for (let index = 0; index < rows; index++) {
    checkEntry(content, index, checked);
    if (pace.due()) await pace.rest(0.1 + (0.9 * index) / rows);
  }
  if (checked.labels.length > 0) return checked;
  return {
    ...checked,
    blocker: { kind: "no-labels", cause: checked.problems.find(({ finding }) => isError(finding)) },
  };
}

/** The first labels that `checkLabels` will give, to show while it runs. */
export async function composeFirstLabels(
  content: Content,
  count: number,
  pace: Pace,
): Promise<Label[]> {
  const checked: Checked = { labels: [], problems: [], blocker: null };
  const rows = Math.min(content.entries.length, PREVIEW_ROWS);
  for (let index = 0; index < rows && checked.labels.length < count; index++) {
    checkEntry(content, index, checked, count);
    if (pace.due()) await pace.rest(checked.labels.length / count);
  }
  return checked.labels;
}

function isError(finding: Finding): boolean {
  return severityOf(finding) === "error";
}

function checkEntry(
  { entries, composer }: Content,
  index: number,
  into: Checked,
  limit = MAX_LABELS,
): void {
  const entry = entries.at(index);
  if (!entry) return;
  const { row, copies, findings } = entry;
  for (const finding of findings) into.problems.push({ row, finding });
  // A row with a bad quantity is still composed, so that one visit can mend all of it.
  if (copies === 0 && findings[0]?.kind !== "bad-quantity") return;
  const label = composer.label(entry.values);
  for (const finding of label.flaws) into.problems.push({ row, finding });
  if (label.flaws.some(isError)) return;
  for (let copy = 0; copy < copies && into.labels.length < limit; copy++) into.labels.push(label);
}
