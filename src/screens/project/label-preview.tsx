import { useTranslation } from "react-i18next";
import { DrawingStage } from "@/components/drawing/drawing-canvas";
import type { Label } from "@/design/compose";
import { photoIdsOf } from "@/design/needs";
import { labelDrawing } from "@/printing/label-image";
import { useLayout, useProject } from "./use-project";

export function LabelPreview({ label }: { label: Label }) {
  const { t } = useTranslation();
  const design = useProject((project) => project.design);
  const drawing = labelDrawing(design, label.marks(), useLayout());
  return (
    <DrawingStage
      label={t("printing.image.preview")}
      drawing={drawing}
      photoIds={photoIdsOf(design)}
      height={140}
    />
  );
}
