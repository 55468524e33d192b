import { calibratedPage } from "@/calibration/correction";
import type { Calibration } from "@/calibration/schema";
import type { Size } from "@/drawing/geometry";
import { cellCount } from "@/layouts/cells";
import { formatLength, formatNumber } from "@/layouts/lengths";
import { isRoll, pageKeyOf, pageSize } from "@/layouts/paper";
import type { Layout, Unit } from "@/layouts/schema";
import { BUILT_IN_LAYOUTS, findStock, type ProductCode } from "@/layouts/stock";
import { i18n } from "./i18next";

export function lengthText(mm: number, unit: Unit): string {
  return i18n.t("common.length", {
    value: formatLength(mm, unit),
    unit: i18n.t(`common.units.${unit}`),
  });
}

function sideText(mm: number, unit: Unit): string {
  return unit === "mm" ? formatNumber(mm, 1) : formatLength(mm, unit);
}

function sizeText({ width, height }: Size, unit: Unit): string {
  return i18n.t("common.size", {
    width: sideText(width, unit),
    height: sideText(height, unit),
    unit: i18n.t(`common.units.${unit}`),
  });
}

/** The paper as a print dialog names it. */
export function paperName(page: Size, unit: Unit = "mm"): string {
  const key = pageKeyOf(page);
  return key === "custom" ? sizeText(page, unit) : i18n.t(`layouts.papers.${key}`);
}

export function calibratedPaperName(calibration: Calibration): string {
  const page = calibratedPage(calibration);
  return page ? paperName(page) : i18n.t("printers.anyCustomPage");
}

export function labelSizeText({ labelWmm: width, labelHmm: height, unit, shape }: Layout): string {
  if (shape === "rect") return sizeText({ width, height }, unit);
  return i18n.t("layouts.round", {
    size: width === height ? lengthText(width, unit) : sizeText({ width, height }, unit),
  });
}

function productName({ brand, code }: ProductCode): string {
  return `${brand} ${code}`;
}

/** `code` is the product that the user looked for, when one grid serves many. */
export function layoutName(layout: Layout, code = findStock(layout.id)?.codes[0]): string {
  if (!BUILT_IN_LAYOUTS.some(({ id }) => id === layout.id))
    return code ? productName(code) : layout.name;
  if (isRoll(layout)) return i18n.t("layouts.singleName", { size: labelSizeText(layout) });
  return i18n.t("layouts.sheetName", {
    paper: paperName(pageSize(layout)),
    labels: cellCount(layout),
  });
}

export function layoutDetail(layout: Layout, code = findStock(layout.id)?.codes[0]): string {
  const facts = { size: labelSizeText(layout), labels: cellCount(layout) };
  if (BUILT_IN_LAYOUTS.includes(layout)) {
    return code
      ? `${i18n.t("layouts.perSheet", facts)}\n${i18n.t("layouts.fitsProduct", { product: productName(code) })}`
      : i18n.t("layouts.forRolls");
  }
  if (isRoll(layout)) return i18n.t("layouts.onRoll", facts);
  return i18n.t("layouts.onPaper", { ...facts, paper: paperName(pageSize(layout), layout.unit) });
}
