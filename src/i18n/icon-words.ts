import type { NamedIcon } from "@/icons/icon-search";
import type { LabelIcon } from "@/icons/icon-set";
import { i18n } from "./i18next";

export function namedIcon(icon: LabelIcon): NamedIcon {
  const words = `${i18n.t(`icons.synonyms.${icon.key}`)} ${i18n.t(`icons.groups.${icon.group}`)}`;
  return { icon, fullName: i18n.t(`icons.names.${icon.key}`), synonyms: words.split(" ") };
}
