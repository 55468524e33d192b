import type { Symbology } from "@/barcodes/symbology";
import type { BarcodeFault } from "@/barcodes/validate";
import { i18n } from "./i18next";

export function barcodeFaultMessage(symbology: Symbology, fault: BarcodeFault): string {
  switch (fault.kind) {
    case "empty":
      return i18n.t("barcodes.faults.empty");
    case "exponent":
      return i18n.t("barcodes.faults.exponent", { value: fault.value });
    case "bad-character":
      return badCharacterMessage(symbology, describeCharacter(fault.character));
    case "lower-case":
      return i18n.t("barcodes.faults.lowerCase");
    case "broken-character":
      return i18n.t("barcodes.faults.brokenCharacter");
    case "wrong-length":
      return i18n.t("barcodes.faults.wrongLength", {
        name: i18n.t(`barcodes.names.${symbology}`),
        length: fault.length,
        expected: fault.expected,
      });
    case "wrong-first-digit":
      return i18n.t("barcodes.faults.wrongFirstDigit");
    case "missing-check-digit":
      return i18n.t("barcodes.faults.missingCheckDigit", { digit: fault.digit });
    case "wrong-check-digit":
      return i18n.t("barcodes.faults.wrongCheckDigit", { digit: fault.digit });
    case "too-long":
      return i18n.t("barcodes.faults.tooLong", { length: fault.length, max: fault.max });
    case "too-many-bytes":
      return i18n.t("barcodes.faults.tooManyBytes", { count: fault.excess });
  }
}

function badCharacterMessage(symbology: Symbology, character: string): string {
  if (symbology === "CODE39") return i18n.t("barcodes.faults.notCode39", { character });
  if (symbology === "CODE128") return i18n.t("barcodes.faults.notCode128", { character });
  const name = i18n.t(`barcodes.names.${symbology}`);
  return i18n.t("barcodes.faults.notDigit", { name, character });
}

/** Quotation marks around a character that can't be seen would tell the user nothing. */
function describeCharacter(character: string): string {
  if (character === " ") return i18n.t("barcodes.characters.space");
  if (character === "\t") return i18n.t("barcodes.characters.tab");
  if (/[\r\n]/.test(character)) return i18n.t("barcodes.characters.lineBreak");
  if (!/[\p{C}\p{Z}]/u.test(character)) return i18n.t("barcodes.characters.visible", { character });
  const code = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, "0");
  return i18n.t("barcodes.characters.invisible", { code });
}
