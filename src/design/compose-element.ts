import { layOutBarcode, MIN_MODULE_MM } from "@/barcodes/layout";
import type { Symbology } from "@/barcodes/symbology";
import { type BarcodeFault, barcodeFault, removeDigitSeparators } from "@/barcodes/validate";
import { ALIGN_SHARE } from "@/drawing/caption";
import { type Box, contain, inset, type Size } from "@/drawing/geometry";
import { type Ink, INK_NAMES, INKS } from "@/drawing/inks";
import type { Mark, MeasureText, TextMark } from "@/drawing/marks";
import { ellipsePath, linePath, rectPath } from "@/drawing/paths";
import { MM_PER_POINT } from "@/drawing/units";
import type { Values } from "@/fill/entries";
import { compileText, keyOf, placeholdersIn } from "@/fill/placeholders";
import { iconMark } from "@/icons/icon-mark";
import { findIcon } from "@/icons/icon-set";
import { dateText } from "./dates";
import type { Element, ElementOf } from "./schema";
import { fitText, LINE_HEIGHT } from "./text-fit";

/** From the top of a line to its baseline, in ems. */
const BASELINE = 0.95;

/** What a spreadsheet exports for a failed formula, or for a long number that it rounded. */
const SPREADSHEET_ERROR = /#(?:N\/A|NAME\?|(?:REF|VALUE|NUM|DIV\/0)!)|\d[.,]\d{1,15}E\+\d\d/;

/** One or two empty values may be optional fields. This many, as in an address, are missing data. */
const MIN_PLACEHOLDERS_FOR_EMPTY_WARNING = 3;

/** What composing needs to know of the world. */
export interface Scene {
  measure: MeasureText;
  today: Date;
  photoSize(photoId: string): Size | undefined;
}

export type Flaw =
  | { kind: "overflow"; sizePt: number }
  | { kind: "invalid-barcode"; symbology: Symbology; fault: BarcodeFault }
  | { kind: "thin-bars"; enoughWidthMm: number; square: boolean }
  | { kind: "unfilled-barcode"; name: string }
  | { kind: "unknown-ink"; value: string }
  | { kind: "covered-barcode" }
  | { kind: "hidden-by-barcode" }
  | { kind: "spreadsheet-error"; value: string }
  | { kind: "empty-text" }
  | { kind: "empty-design" }
  | { kind: "off-label" }
  | { kind: "missing-picture" };

/** One element on one label. Finding its flaws is cheap; `marks` does the rest of the work. */
export interface Part {
  flaws: readonly Flaw[];
  /** In the element's own unturned box, whose top left is the origin. */
  marks(): Mark[];
  /** The size that text came out at. */
  sizePt?: number;
}

const FLAWLESS: readonly Flaw[] = [];
const MISSING_PICTURE: Part = { flaws: [{ kind: "missing-picture" }], marks: () => [] };

/** Does once what no row can change, and returns what finishes the element for a row. */
export function partMaker(element: Element, scene: Scene): (values: Values) => Part {
  const box = { x: 0, y: 0, width: element.wMm, height: element.hMm };
  switch (element.kind) {
    case "text":
      return compileTextElement(element, scene.measure);
    case "barcode":
      return compileBarcodeElement(element, scene.measure);
    case "date":
      return () =>
        letteredPart(element, dateText(element, scene.today), element.color, scene.measure);
    case "icon": {
      const icon = findIcon(element.iconKey);
      return () =>
        icon
          ? plainPart(iconMark(icon, box, element.stroke, INKS[element.color]))
          : MISSING_PICTURE;
    }
    case "photo": {
      const { photoId } = element;
      const size = scene.photoSize(photoId);
      return () =>
        size ? plainPart({ kind: "image", photoId, ...contain(size, box) }) : MISSING_PICTURE;
    }
    default:
      return () => plainPart(shapeMark(element, box));
  }
}

function plainPart(mark: Mark): Part {
  return { flaws: FLAWLESS, marks: () => [mark] };
}

function compileTextElement(
  element: ElementOf<"text">,
  measure: MeasureText,
): (values: Values) => Part {
  const fillText = compileText(element.text);
  const mustHaveContent = placeholdersIn(element.text).length >= MIN_PLACEHOLDERS_FOR_EMPTY_WARNING;
  const inkKey = element.colorMapping === null ? null : keyOf(element.colorMapping);
  return (values) => {
    const text = fillText(values.placeholder);
    const inkName = inkKey === null ? undefined : values.column(inkKey);
    const ink = inkName ? inkNamed(inkName) : element.color;
    const part = letteredPart(element, text, ink ?? element.color, measure);
    if (inkName && !ink) part.flaws = [...part.flaws, { kind: "unknown-ink", value: inkName }];
    if (mustHaveContent && text === "") part.flaws = [...part.flaws, { kind: "empty-text" }];
    const errorValue = SPREADSHEET_ERROR.exec(text)?.[0];
    if (errorValue && !element.text.includes(errorValue)) {
      part.flaws = [...part.flaws, { kind: "spreadsheet-error", value: errorValue }];
    }
    return part;
  };
}

function inkNamed(value: string): Ink | undefined {
  const name = value.trim().toLowerCase().replace("gray", "grey");
  return INK_NAMES.find((ink) => ink === name);
}

function letteredPart(
  element: ElementOf<"text" | "date">,
  text: string,
  ink: Ink,
  measure: MeasureText,
): Part {
  const { wMm: width, hMm: height, bold } = element;
  const { sizePt, lines, overflows } = fitText(
    { text, width, height, bold, sizePt: element.sizePt, minSizePt: element.minSizePt },
    measure,
  );

  function marks(): Mark[] {
    const size = sizePt * MM_PER_POINT;
    // Text that overflows starts at the top, so that what is cut is its end.
    const spare = height - lines.length * LINE_HEIGHT * size;
    const top = lines.length > 1 ? Math.max(0, spare / 2) : spare / 2;
    const drawn: TextMark[] = [];
    lines.forEach((line, index) => {
      if (line.width <= 0) return;
      drawn.push({
        kind: "text",
        text: line.text,
        x: (width - line.width * size) * ALIGN_SHARE[element.align],
        y: top + (index * LINE_HEIGHT + BASELINE) * size,
        width: line.width * size,
        size,
        bold,
        color: INKS[ink],
      });
    });
    return overflows
      ? [{ kind: "group", marks: drawn, clip: rectPath({ x: 0, y: 0, width, height }) }]
      : drawn;
  }

  return { flaws: overflows ? [{ kind: "overflow", sizePt }] : FLAWLESS, marks, sizePt };
}

function compileBarcodeElement(
  element: ElementOf<"barcode">,
  measure: MeasureText,
): (values: Values) => Part {
  const { symbology, showText, wMm: width, hMm: height } = element;
  // Scanning software may read the fields by position.
  const fill = compileText(element.value, { keepSeparators: true });
  const slots = placeholdersIn(element.value).map((name) => ({ name, key: keyOf(name) }));
  return (values) => {
    let value = removeDigitSeparators(symbology, fill(values.placeholder));
    let fault = barcodeFault(symbology, value);
    if (fault?.kind === "missing-check-digit" && values.appendCheckDigits) {
      value += fault.digit;
      fault = barcodeFault(symbology, value);
    }
    if (fault) {
      const unfilled = slots.find(({ key }) => values.placeholder(key) === undefined);
      const flaw: Flaw = unfilled
        ? { kind: "unfilled-barcode", name: unfilled.name }
        : { kind: "invalid-barcode", symbology, fault };
      return { flaws: [flaw], marks: () => [] };
    }
    const { moduleMm, enoughWidthMm, marks } = layOutBarcode(
      { symbology, value, width, height, showText },
      measure,
    );
    const isThin = moduleMm < MIN_MODULE_MM - 1e-9;
    return {
      flaws: isThin ? [{ kind: "thin-bars", enoughWidthMm, square: symbology === "QR" }] : FLAWLESS,
      marks,
    };
  };
}

/** Strokes stay inside the box, so a frame never reaches into a neighbour's quiet zone. */
function shapeMark(element: ElementOf<"rect" | "ellipse" | "line">, box: Box): Mark {
  const color = INKS[element.color];
  if (element.kind === "line") {
    const stroke = { color, width: Math.min(element.strokeMm, box.height || Infinity) };
    return { kind: "path", d: linePath(0, box.height / 2, box.width, box.height / 2), stroke };
  }
  const outline = element.kind === "rect" ? rectPath : ellipsePath;
  const isSolid = element.filled || element.strokeMm * 2 >= Math.min(box.width, box.height);
  if (isSolid) return { kind: "path", d: outline(box), fill: color };
  const stroke = element.strokeMm > 0 ? { color, width: element.strokeMm } : undefined;
  return { kind: "path", d: outline(inset(box, element.strokeMm / 2)), stroke };
}
