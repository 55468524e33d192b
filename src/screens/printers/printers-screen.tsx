import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import PrinterGlyph from "lucide-react-native/icons/printer";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Printer } from "@/calibration/schema";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { ConfirmSheet, MenuSheet, NameSheet } from "@/components/ui/dialogs";
import { EmptyState } from "@/components/ui/empty-state";
import { Fill } from "@/components/ui/flow";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Footer } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { Card } from "@/components/ui/section";
import { calibratedPaperName } from "@/i18n/layout-words";
import { calibrationsOf, deletePrinter, renamePrinter } from "@/stores/printer-actions";
import { AddPrinterSheet, goCalibrate } from "./add-printer";

export function PrintersScreen() {
  const { t } = useTranslation();
  const printers = useLibrary((state) => state.printers);
  const [isAdding, setAdding] = useState(false);
  const sorted = [...printers.values()].sort((a, b) => a.name.localeCompare(b.name));
  const add = (
    <Button look="accent" icon={Plus} label={t("printers.add")} onPress={() => setAdding(true)} />
  );
  return (
    <Fill>
      {sorted.length === 0 ? (
        <EmptyState title={t("printers.empty")} body={t("printers.emptyHint")}>
          {add}
        </EmptyState>
      ) : (
        <>
          <Scroll>
            <Card>
              {sorted.map((printer) => (
                <PrinterRow key={printer.id} printer={printer} />
              ))}
            </Card>
          </Scroll>
          <Footer>{add}</Footer>
        </>
      )}
      {isAdding && (
        <AddPrinterSheet onAdded={(id) => goCalibrate(id)} onClose={() => setAdding(false)} />
      )}
    </Fill>
  );
}

function PrinterRow({ printer }: { printer: Printer }) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const { id, name } = printer;
  const papers = useLibrary((state) =>
    calibrationsOf(state, id).map(calibratedPaperName).join(", "),
  );
  const [dialog, setDialog] = useState<"menu" | "rename" | "delete" | null>(null);
  const close = () => setDialog(null);
  const items = [
    { label: t("common.rename"), icon: Pencil, onPress: () => setDialog("rename") },
    { label: t("common.delete"), icon: Trash, onPress: () => setDialog("delete") },
  ];
  return (
    <>
      <Row
        title={name}
        detail={
          papers === "" ? t("printers.notCalibrated") : t("printers.calibratedFor", { papers })
        }
        before={<Icon glyph={PrinterGlyph} tone="muted" size={24} />}
        onPress={() => router.navigate({ pathname: "/printer/[id]", params: { id } })}
        onMenu={() => setDialog("menu")}
      />
      {dialog === "menu" && <MenuSheet title={name} items={items} onClose={close} />}
      {dialog === "rename" && (
        <NameSheet
          title={t("common.rename")}
          name={name}
          onSave={(next) => renamePrinter(bench, printer, next)}
          onClose={close}
        />
      )}
      {dialog === "delete" && (
        <ConfirmSheet
          destructive
          title={t("printers.deleteTitle", { name })}
          body={t("printers.deleteBody")}
          confirmLabel={t("common.delete")}
          onConfirm={() => deletePrinter(bench, id)}
          onClose={close}
        />
      )}
    </>
  );
}
