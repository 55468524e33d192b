import type { TemplateId, TemplateWords } from "@/projects/templates";
import { i18n } from "./i18next";

export function templateWords(template: TemplateId): TemplateWords {
  return {
    title: i18n.t(`templates.${template}.title`),
    detail: i18n.t(`templates.${template}.detail`),
    from: i18n.t("templates.words.from"),
    to: i18n.t("templates.words.to"),
    useBy: i18n.t("templates.words.useBy"),
  };
}
