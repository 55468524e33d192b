import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Pencil from "lucide-react-native/icons/pencil";
import Redo from "lucide-react-native/icons/redo-2";
import TurnSquare from "lucide-react-native/icons/rotate-cw-square";
import Undo from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "@/components/ui/button";
import { MenuSheet, NameSheet } from "@/components/ui/dialogs";
import { layoutName, lengthText } from "@/i18n/layout-words";
import { withDesignTurned } from "@/projects/project-layout";
import { useGoTo, useLayout, useOpenProject, useProject } from "@/screens/project/use-project";

export function EditorActions() {
  const { t } = useTranslation();
  const { store, edit, undo, redo } = useOpenProject();
  const canUndo = useStore(store, ({ past }) => past.length > 0);
  const canRedo = useStore(store, ({ future }) => future.length > 0);
  const name = useProject((project) => project.name);
  const layout = useLayout();
  const width = useProject(({ design }) => lengthText(design.heightMm, layout.unit));
  const height = useProject(({ design }) => lengthText(design.widthMm, layout.unit));
  const goTo = useGoTo();
  const [dialog, setDialog] = useState<"menu" | "rename" | null>(null);

  const items = [
    { label: t("common.rename"), icon: Pencil, onPress: () => setDialog("rename") },
    {
      label: t("layouts.change"),
      detail: layoutName(layout),
      icon: LayoutGrid,
      onPress: () => goTo("change-layout"),
    },
    {
      label: t("editor.turnDesign"),
      detail: t("editor.turnHint", { width, height }),
      icon: TurnSquare,
      onPress: () => edit((project) => withDesignTurned(project, layout)),
    },
  ];
  return (
    <>
      <IconButton label={t("editor.undo")} icon={Undo} disabled={!canUndo} onPress={undo} />
      <IconButton label={t("editor.redo")} icon={Redo} disabled={!canRedo} onPress={redo} />
      <IconButton
        label={t("editor.menu")}
        icon={EllipsisVertical}
        onPress={() => setDialog("menu")}
      />
      {dialog === "menu" && (
        <MenuSheet title={name} items={items} onClose={() => setDialog(null)} />
      )}
      {dialog === "rename" && (
        <NameSheet
          title={t("common.rename")}
          name={name}
          onSave={(next) => edit((project) => ({ ...project, name: next }))}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
