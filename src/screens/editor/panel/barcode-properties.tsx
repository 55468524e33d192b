import { useTranslation } from "react-i18next";
import { isRetail, SYMBOLOGIES } from "@/barcodes/symbology";
import { barcodeFault, findRetailSymbology, removeDigitSeparators } from "@/barcodes/validate";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SwitchRow } from "@/components/ui/row";
import { Card } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import type { Flaw } from "@/design/compose-element";
import { withSymbology } from "@/design/new-elements";
import type { ElementOf } from "@/design/schema";
import { findingMessage } from "@/i18n/problem-messages";
import { severityOf } from "@/printing/check";
import { useElementSetter } from "@/screens/editor/use-design";
import { useLayout, useProject } from "@/screens/project/use-project";
import { ContentField } from "./content-field";

interface BarcodePropertiesProps {
  element: ElementOf<"barcode">;
  flaws: readonly Flaw[];
  isNew: boolean;
}

export function BarcodeProperties({ element, flaws: [flaw], isNew }: BarcodePropertiesProps) {
  const { t } = useTranslation();
  const { set, adjust } = useElementSetter(element);
  const design = useProject((project) => project.design);
  const { unit } = useLayout();
  const { symbology, value } = element;
  const isError = flaw !== undefined && severityOf(flaw) === "error";
  return (
    <>
      <ContentField
        label={t("editor.barcode.value")}
        value={value}
        error={isError ? findingMessage(flaw, unit) : undefined}
        isNew={isNew}
        lines={symbology === "QR" ? 2 : undefined}
        keyboardType={isRetail(symbology) ? "number-pad" : "default"}
        autoCapitalize={symbology === "CODE39" ? "characters" : "none"}
        autoCorrect={false}
        onChangeText={(next) => adjust({ value: next })}
        offer={isRetail(symbology) && <RetailValueFixes element={element} />}
      />
      {flaw && !isError && <Notice status="warning" body={findingMessage(flaw, unit)} />}
      <Select
        label={t("editor.barcode.type")}
        value={symbology}
        options={SYMBOLOGIES.map((each) => ({ value: each, label: t(`barcodes.names.${each}`) }))}
        onChange={(next) => set(withSymbology(design, element, next))}
      />
      {symbology !== "QR" && (
        <Card>
          <SwitchRow
            title={t("editor.barcode.showText")}
            value={element.showText}
            onChange={(showText) => set({ showText })}
          />
        </Card>
      )}
    </>
  );
}

/** One-tap fixes for a value that belongs to another symbology or lacks its check digit. */
function RetailValueFixes({ element }: Pick<BarcodePropertiesProps, "element">) {
  const { t } = useTranslation();
  const { set } = useElementSetter(element);
  const digits = removeDigitSeparators(element.symbology, element.value);
  const fault = barcodeFault(element.symbology, digits);
  const validSymbology = fault && findRetailSymbology(digits);
  return (
    <>
      {validSymbology && (
        <Button
          look="accent"
          label={t("editor.barcode.switchType", { name: t(`barcodes.names.${validSymbology}`) })}
          onPress={() => set({ symbology: validSymbology })}
        />
      )}
      {fault?.kind === "missing-check-digit" && (
        <Button
          look={validSymbology ? "outline" : "accent"}
          label={t("editor.barcode.addDigit", fault)}
          onPress={() => set({ value: digits + fault.digit })}
        />
      )}
    </>
  );
}
