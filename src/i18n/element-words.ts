import type { Element } from "@/design/schema";
import { findIcon } from "@/icons/icon-set";
import { i18n } from "./i18next";
import { excerpt } from "./problem-messages";

/** Tells an element from the others on its label. */
export function elementName(element: Element): string {
  const kind = i18n.t(`editor.kinds.${element.kind}`);
  switch (element.kind) {
    case "text":
      return excerpt(element.text) || kind;
    case "barcode":
      return `${i18n.t(`barcodes.names.${element.symbology}`)} ${excerpt(element.value)}`;
    case "date":
      return element.prefix.trim() === "" ? kind : `${kind}: ${excerpt(element.prefix)}`;
    case "icon": {
      const icon = findIcon(element.iconKey);
      return icon ? i18n.t(`icons.names.${icon.key}`) : kind;
    }
    default:
      return kind;
  }
}
