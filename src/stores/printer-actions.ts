import {
  calibratedPage,
  type Correction,
  findCalibration,
  pageFields,
} from "@/calibration/correction";
import type { Calibration, Printer } from "@/calibration/schema";
import type { Size } from "@/drawing/geometry";
import { freeName } from "@/projects/project-list";
import type { Records } from "@/storage/records";
import { touched, type Workbench } from "./workbench";

/** The corrections that are in force, one for each page. */
export function calibrationsOf(
  { calibrations }: Pick<Records, "calibrations">,
  printerId: string,
): Calibration[] {
  const own = [...calibrations.values()].filter(
    (calibration) => calibration.printerId === printerId,
  );
  return own.filter((calibration) => {
    const page = calibratedPage(calibration);
    return !page || findCalibration(own, printerId, page) === calibration;
  });
}

/** Returns the new printer's id. New projects start with it. */
export function addPrinter({ library, services }: Workbench, wanted: string): string {
  const id = services.newId();
  const now = services.now().toISOString();
  const name = freeName(wanted, library.store.getState().printers.values());
  library.put("printers", [{ id, name, createdAt: now, updatedAt: now }]);
  library.prefer({ lastPrinterId: id });
  return id;
}

export function renamePrinter(bench: Workbench, printer: Printer, name: string): void {
  bench.library.put("printers", [touched(bench, { ...printer, name })]);
}

/** Projects that named it are then read as having no printer. */
export function deletePrinter({ library }: Workbench, printerId: string): void {
  const all = [...library.store.getState().calibrations.values()];
  library.remove(
    "calibrations",
    all.filter((each) => each.printerId === printerId).map(({ id }) => id),
  );
  library.remove("printers", [printerId]);
}

/** Replaces the printer's correction for `page` and returns the calibration's id. */
export function saveCorrection(
  bench: Workbench,
  printerId: string,
  page: Size,
  correction: Correction,
): string {
  const { library, services } = bench;
  const old = findCalibration(library.store.getState().calibrations.values(), printerId, page);
  const id = old && calibratedPage(old) ? old.id : services.newId();
  const updatedAt = old?.updatedAt ?? services.now().toISOString();
  saveCalibration(bench, { ...correction, ...pageFields(page), id, printerId, updatedAt });
  return id;
}

export function saveCalibration(bench: Workbench, calibration: Calibration): void {
  bench.library.put("calibrations", [touched(bench, calibration)]);
}
