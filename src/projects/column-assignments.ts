import { isRetail, type Symbology } from "@/barcodes/symbology";
import { findRetailSymbology } from "@/barcodes/validate";
import type { Design, Element, ElementOf } from "@/design/schema";
import { findColumns, formatPlaceholders } from "@/fill/column-roles";
import { keyOf } from "@/fill/placeholders";
import type { List } from "@/fill/schema";
import { linesWithContent } from "@/fill/table-shape";

/** Keeps the placeholders within the label and `MAX_TEXT_LENGTH`. */
export const MAX_COLUMNS_PER_TEXT = 20;

const FALLBACK_COLUMN_COUNT = 5;
const PRICE_TEXT = /^\D?\d+[.,]\d\d ?\D?$/;
const ROLES_AFTER_STREET = ["street2", "street3", "city", "state", "postcode", "country"] as const;

export type FillableElement = ElementOf<"text"> | ElementOf<"barcode">;

/** From an element's id to the indexes of the columns that replace its content. */
export type ColumnAssignments = ReadonlyMap<string, number[]>;

export function isFillable(element: Element): element is FillableElement {
  return element.kind === "text" || element.kind === "barcode";
}

/** Guesses from headers and sample text which columns belong in which elements of `design`. */
export function suggestAssignments(design: Design, list: List): ColumnAssignments {
  const headers = getNonEmptyColumns(list).filter((header) => header !== list.qtyColumn);
  const texts = design.elements
    .filter((element) => element.kind === "text")
    .sort((a, b) => b.sizePt - a.sizePt);
  const assignments = new Map<string, number[]>();

  function assignColumns(element: Element | undefined, columns: string[]): void {
    if (!element || columns.length === 0) return;
    const indexes = columns.map((column) => list.headers.indexOf(column));
    assignments.set(element.id, [...(assignments.get(element.id) ?? []), ...indexes]);
  }

  const barcode = design.elements.find((element) => element.kind === "barcode");
  assignColumns(barcode, findColumns(headers, ["barcode", "identifier"]).slice(0, 1));
  const priceText = texts.find(({ text }) => PRICE_TEXT.test(text));
  assignColumns(priceText, findColumns(headers, ["price"]));

  const titleText = texts.find((text) => text !== priceText);
  const fullName = findColumns(headers, ["name"]);
  const name = fullName.length > 0 ? fullName : findColumns(headers, ["firstName", "lastName"]);
  // A "Street" column next to "Address 1" repeats the numbered lines.
  const street = findColumns(headers, ["street1", "street"]).slice(0, 1);
  const address = [...street, ...findColumns(headers, ROLES_AFTER_STREET)];
  const multilineText =
    texts.length === 1 ? titleText : texts.find(({ text }) => text.includes("\n"));
  const fallbackCount =
    titleText === multilineText && address.length === 0 ? FALLBACK_COLUMN_COUNT : 1;
  const fallback = headers.filter((header) => !address.includes(header)).slice(0, fallbackCount);
  assignColumns(titleText, name.length > 0 ? name : fallback);
  assignColumns(multilineText, address);

  for (const element of texts.filter(({ id }) => !assignments.has(id))) {
    // The two halves of a cable tag take the same columns.
    const duplicate = texts.find(
      (other) => other.text === element.text && assignments.has(other.id),
    );
    if (duplicate) {
      assignments.set(element.id, assignments.get(duplicate.id)!);
      continue;
    }
    // "Class 3B" takes the column "Class".
    const firstWord = keyOf(element.text).split(" ")[0];
    assignColumns(
      element,
      headers.filter((header) => keyOf(header) === firstWord),
    );
  }
  return assignments;
}

function getNonEmptyColumns({ headers, rows }: List): string[] {
  const hasValue = headers.map(() => false);
  for (const cells of rows) {
    for (let index = 0; index < cells.length; index++) {
      if (cells[index] !== "") hasValue[index] = true;
    }
  }
  return headers.filter((_, index) => hasValue[index]);
}

/** Returns `design` with the content of each assigned element replaced by placeholders. */
export function applyAssignments(
  design: Design,
  list: List,
  assignments: ColumnAssignments,
): Design {
  const [firstRow] = linesWithContent(list.rows, 0, 1);

  function applyToElement(element: Element): Element {
    const indexes = assignments.get(element.id) ?? [];
    if (indexes[0] === undefined || !isFillable(element)) return element;
    const placeholders = formatPlaceholders(indexes.flatMap((index) => list.headers[index] ?? []));
    if (element.kind === "text") return { ...element, text: placeholders };
    const symbology = chooseSymbology(element.symbology, firstRow?.cells[indexes[0]] ?? "");
    return { ...element, value: placeholders, symbology };
  }

  return { ...design, elements: design.elements.map(applyToElement) };
}

/** Replaces a retail symbology that cannot encode `value` with one that can. */
function chooseSymbology(current: Symbology, value: string): Symbology {
  if (!isRetail(current)) return current;
  return /^[a-z]/i.test(value) ? "CODE128" : (findRetailSymbology(value) ?? current);
}
