import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { NameSheet } from "@/components/ui/dialogs";
import type { Size } from "@/drawing/geometry";
import { addPrinter } from "@/stores/printer-actions";

/** With no page given, calibration starts on the region's paper. */
export function goCalibrate(id: string, page?: Size | null): void {
  router.navigate({
    pathname: "/printer/[id]/calibrate",
    params: { id, width: page?.width, height: page?.height },
  });
}

export function AddPrinterSheet({
  onAdded,
  onClose,
}: {
  onAdded(id: string): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  return (
    <NameSheet
      title={t("printers.add")}
      placeholder={t("printers.namePlaceholder")}
      confirmLabel={t("printers.next")}
      onSave={(name) => onAdded(addPrinter(bench, name))}
      onClose={onClose}
    />
  );
}
