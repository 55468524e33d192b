import { MM_PER_INCH } from "@/drawing/units";
import { braced } from "@/fill/placeholders";
import { type Fill, MAX_LABELS } from "@/fill/schema";
import { formatNumber } from "@/layouts/lengths";
import type { Unit } from "@/layouts/schema";
import type { Blocker, Finding, Problem } from "@/printing/check";
import { barcodeFaultMessage } from "./barcode-messages";
import { i18n } from "./i18next";
import { lengthText } from "./layout-words";

const MAX_QUOTED = 60;

/** How a project counts and measures. */
export interface Terms {
  unit: Unit;
  mode: Fill["mode"];
}

/** A user's text on one line, short enough to stand inside a sentence. */
export function excerpt(text: string): string {
  const characters = Array.from(
    text
      .slice(0, MAX_QUOTED * 4)
      .replace(/\s+/g, " ")
      .trim(),
  );
  return characters.slice(0, MAX_QUOTED).join("") + (characters.length > MAX_QUOTED ? "…" : "");
}

export function findingMessage(finding: Finding, unit: Unit): string {
  switch (finding.kind) {
    case "invalid-barcode":
      return barcodeFaultMessage(finding.symbology, finding.fault);
    case "overflow":
      return i18n.t("printing.findings.overflow", { size: formatNumber(finding.sizePt, 1) });
    case "thin-bars": {
      const step = unit === "mm" ? 0.5 : MM_PER_INCH / 16;
      const width = lengthText(Math.ceil(finding.enoughWidthMm / step) * step, unit);
      return i18n.t(`printing.findings.${finding.square ? "thin-squares" : "thin-bars"}`, {
        width,
      });
    }
    case "unfilled-barcode":
    case "unmapped-placeholder":
      return i18n.t(`printing.findings.${finding.kind}`, { name: braced(finding.name) });
    case "large-quantity":
      return i18n.t("printing.findings.large-quantity", { quantity: finding.quantity });
    case "unknown-ink":
    case "spreadsheet-error":
      return i18n.t(`printing.findings.${finding.kind}`, { value: excerpt(finding.value) });
    case "missing-column":
      return i18n.t(`printing.findings.missing-column.${finding.use}`, { name: finding.name });
    case "bad-quantity":
      return i18n.t(`printing.findings.bad-quantity.${finding.fault}`, {
        value: excerpt(finding.value),
      });
    case "set-aside":
      return i18n.t(`printing.findings.set-aside.${finding.as}`, { text: excerpt(finding.text) });
    case "extra-cells":
      return i18n.t("printing.findings.extra-cells", { text: excerpt(finding.text) });
    default:
      return i18n.t(`printing.findings.${finding.kind}`);
  }
}

export function placeName(row: number | null, mode: Fill["mode"]): string {
  if (row === null) return i18n.t("printing.check.everyLabel");
  return i18n.t(mode === "list" ? "fill.list.row" : "printing.check.number", { row });
}

export function problemMessage({ row, finding }: Problem, { unit, mode }: Terms): string {
  const message = findingMessage(finding, unit);
  return row === null
    ? message
    : i18n.t("printing.check.at", { where: placeName(row, mode), message });
}

export function blockerMessage(blocker: Blocker, terms: Terms): string {
  if (blocker.kind === "no-list") return i18n.t("printing.blockers.no-list");
  const cause = blocker.cause ? ` ${problemMessage(blocker.cause, terms)}` : "";
  if (blocker.kind === "no-labels") return i18n.t("printing.blockers.no-labels") + cause;
  const key = Number.isSafeInteger(blocker.total) ? "too-many" : "far-too-many";
  return i18n.t(`printing.blockers.${key}`, { total: blocker.total, max: MAX_LABELS }) + cause;
}
