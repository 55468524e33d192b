// Hermes has no Intl.PluralRules, which i18next picks plural forms with.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { backup } from "./en/backup";
import { barcodes } from "./en/barcodes";
import { common } from "./en/common";
import { editor } from "./en/editor";
import { fill } from "./en/fill";
import { icons } from "./en/icons";
import { layouts } from "./en/layouts";
import { printers } from "./en/printers";
import { printing } from "./en/printing";
import { projects } from "./en/projects";
import { templates } from "./en/templates";

const translation = {
  backup,
  barcodes,
  common,
  editor,
  fill,
  icons,
  layouts,
  printers,
  printing,
  projects,
  templates,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // Strings go to native views and to the SVG painter, which escapes for itself.
  interpolation: { escapeValue: false },
});
