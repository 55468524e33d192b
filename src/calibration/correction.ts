import { clamp, type Matrix, placement, type Size } from "@/drawing/geometry";
import { round3 } from "@/drawing/units";
import { parseLength } from "@/layouts/lengths";
import { isSamePage, pageKeyOf, PAPERS } from "@/layouts/paper";
import type { Calibration } from "./schema";

/** What the calibration page measures when a printer is true, in millimetres. */
export const NOMINAL = { rulerX: 150, rulerY: 200, crossX: 20, crossY: 20 };
export const FINE_STEP_MM = 0.2;

const MAX_FINE_MM = 20;
/** Printers are rarely this far out by themselves. Fit-to-page is. */
const SUSPECT_SCALE = 0.02;

export const MEASUREMENTS = ["rulerX", "rulerY", "crossX", "crossY"] as const;

export type TypedMeasurements = Record<(typeof MEASUREMENTS)[number], string>;
export type Correction = Pick<
  Calibration,
  "scaleX" | "scaleY" | "offsetXmm" | "offsetYmm" | "fineXmm" | "fineYmm"
>;

export const NO_CORRECTION: Correction = {
  scaleX: 1,
  scaleY: 1,
  offsetXmm: 0,
  offsetYmm: 0,
  fineXmm: 0,
  fineYmm: 0,
};

/** Null unless the text is a length between half and one and a half times the nominal one. */
export function readMeasurement(name: keyof TypedMeasurements, text: string): number | null {
  const mm = parseLength(text, "mm");
  return mm !== null && mm >= NOMINAL[name] * 0.5 && mm <= NOMINAL[name] * 1.5 ? mm : null;
}

/** Null until all four measurements can be read. */
export function readCorrection(typed: TypedMeasurements): Correction | null {
  const [rulerX, rulerY, crossX, crossY] = MEASUREMENTS.map((name) =>
    readMeasurement(name, typed[name]),
  );
  if (!rulerX || !rulerY || !crossX || !crossY) return null;
  return {
    ...NO_CORRECTION,
    scaleX: NOMINAL.rulerX / rulerX,
    scaleY: NOMINAL.rulerY / rulerY,
    offsetXmm: NOMINAL.crossX - crossX,
    offsetYmm: NOMINAL.crossY - crossY,
  };
}

/**
 * drawn = 20 + scale × (x + offset + fine − 20). The offset was measured at the cross, so it is
 * added first and the scale turns about that point. Any other order leaves a constant error.
 */
export function correctionMatrix(correction: Correction): Matrix {
  const { scaleX, scaleY, offsetXmm, offsetYmm, fineXmm, fineYmm } = correction;
  const x = NOMINAL.crossX + scaleX * (offsetXmm + fineXmm - NOMINAL.crossX);
  const y = NOMINAL.crossY + scaleY * (offsetYmm + fineYmm - NOMINAL.crossY);
  return placement(x, y, scaleX, scaleY);
}

export function suggestsPageScaling({ scaleX, scaleY }: Correction): boolean {
  return Math.max(Math.abs(scaleX - 1), Math.abs(scaleY - 1)) > SUSPECT_SCALE;
}

export function fineTuned(
  calibration: Calibration,
  axis: "fineXmm" | "fineYmm",
  steps: number,
): Calibration {
  const mm = round3(calibration[axis] + steps * FINE_STEP_MM);
  return { ...calibration, [axis]: clamp(mm, -MAX_FINE_MM, MAX_FINE_MM) };
}

export function pageFields(page: Size): Pick<Calibration, "pageKey" | "pageWmm" | "pageHmm"> {
  const pageKey = pageKeyOf(page);
  const isCustom = pageKey === "custom";
  return { pageKey, pageWmm: isCustom ? page.width : null, pageHmm: isCustom ? page.height : null };
}

/** Null for a custom correction that names no size, which then serves every custom page. */
export function calibratedPage({ pageKey, pageWmm, pageHmm }: Calibration): Size | null {
  if (pageKey !== "custom") return PAPERS[pageKey];
  return pageWmm === null || pageHmm === null ? null : { width: pageWmm, height: pageHmm };
}

export function serves(calibration: Calibration, page: Size): boolean {
  const own = calibratedPage(calibration);
  return own ? isSamePage(own, page) : pageKeyOf(page) === "custom";
}

/** The newest one wins, since a restore can bring a second correction for the same page. */
export function findCalibration(
  calibrations: Iterable<Calibration>,
  printerId: string | null,
  page: Size,
): Calibration | undefined {
  return [...calibrations]
    .filter((calibration) => calibration.printerId === printerId && serves(calibration, page))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];
}
