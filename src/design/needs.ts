import { isRetail } from "@/barcodes/symbology";
import type { Needs } from "@/fill/entries";
import { keyOf, NUMBER_PLACEHOLDER, placeholdersIn } from "@/fill/placeholders";
import type { Design, Element } from "./schema";

export function elementNeeds(element: Element): Needs {
  if (element.kind === "barcode")
    return { placeholders: placeholdersIn(element.value), inkColumns: [] };
  if (element.kind !== "text") return { placeholders: [], inkColumns: [] };
  const inkColumns = element.colorMapping === null ? [] : [element.colorMapping];
  return { placeholders: placeholdersIn(element.text), inkColumns };
}

/** The placeholders and ink columns of a design, each once. */
export function designNeeds({ elements }: Design): Needs {
  const each = elements.map(elementNeeds);
  return {
    placeholders: distinct(each.flatMap((needs) => needs.placeholders)),
    inkColumns: distinct(each.flatMap((needs) => needs.inkColumns)),
  };
}

export function hasNumberPlaceholder(design: Design): boolean {
  return designNeeds(design).placeholders.some((name) => keyOf(name) === NUMBER_PLACEHOLDER);
}

export function hasRetailCodeFromData({ elements }: Design): boolean {
  return elements.some(
    (element) =>
      element.kind === "barcode" &&
      isRetail(element.symbology) &&
      placeholdersIn(element.value).length > 0,
  );
}

export function photoIdsOf({ elements }: Design): string[] {
  return [
    ...new Set(elements.flatMap((element) => (element.kind === "photo" ? [element.photoId] : []))),
  ];
}

function distinct(names: string[]): string[] {
  return [...new Map(names.map((name) => [keyOf(name), name])).values()];
}
