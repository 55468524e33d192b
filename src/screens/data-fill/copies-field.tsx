import { useTranslation } from "react-i18next";
import { NumberField } from "@/components/ui/number-field";
import { SwitchRow } from "@/components/ui/row";
import { Card, CardBody } from "@/components/ui/section";
import { cellCount } from "@/layouts/cells";
import { useLayout, useProject } from "@/screens/project/use-project";
import { useFillEditor } from "./use-fill";

/** Counts past the print limit can be typed, so that the total can say what is wrong. */
export const MAX_TYPED_COUNT = 999_999_999;

export function CopiesField({ label, half }: { label: string; half?: boolean }) {
  const { setFill } = useFillEditor();
  const value = useProject(({ fill }) => fill.copies);
  return (
    <NumberField
      half={half}
      label={label}
      value={value}
      min={1}
      max={MAX_TYPED_COUNT}
      onChange={(copies) => setFill({ copies })}
    />
  );
}

/** How many to print of a label that has no data. */
export function PlainCopies() {
  const { t } = useTranslation();
  const { setFill } = useFillEditor();
  const isWhole = useProject(({ fill }) => fill.wholeSheet);
  const isSheet = cellCount(useLayout()) > 1;
  return (
    <Card>
      {(isSheet || isWhole) && (
        <SwitchRow
          title={t("fill.fillSheet")}
          detail={t("fill.fillSheetHint")}
          value={isWhole}
          onChange={(wholeSheet) => setFill({ wholeSheet })}
        />
      )}
      {!isWhole && (
        <CardBody>
          <CopiesField label={t("fill.copies")} />
        </CardBody>
      )}
    </Card>
  );
}
