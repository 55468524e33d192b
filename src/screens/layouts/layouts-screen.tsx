import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { ConfirmSheet, type MenuItem, MenuSheet } from "@/components/ui/dialogs";
import { Fill } from "@/components/ui/flow";
import { layoutName } from "@/i18n/layout-words";
import type { Layout } from "@/layouts/schema";
import { deleteLayout, projectsOn } from "@/stores/layout-actions";
import { LayoutBrowser } from "./layout-browser";

function duplicate({ id }: Layout): void {
  router.push({ pathname: "/layout/new", params: { from: id } });
}

export function LayoutsScreen() {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Layout | null>(null);
  const [doomed, setDoomed] = useState<Layout | null>(null);

  function itemsFor(layout: Layout): MenuItem[] {
    const { id } = layout;
    const start = {
      label: t("layouts.startProject"),
      icon: Plus,
      onPress: () => router.push({ pathname: "/new", params: { layoutId: id } }),
    };
    const copy = { label: t("common.duplicate"), icon: Copy, onPress: () => duplicate(layout) };
    if (layout.builtIn) return [start, copy];
    return [
      start,
      {
        label: t("common.edit"),
        icon: Pencil,
        onPress: () => router.push({ pathname: "/layout/[id]", params: { id } }),
      },
      copy,
      { label: t("common.delete"), icon: Trash, onPress: () => setDoomed(layout) },
    ];
  }

  return (
    <Fill>
      <LayoutBrowser onChoose={setChosen} onMenu={setChosen} />
      {chosen && (
        <MenuSheet
          title={layoutName(chosen)}
          items={itemsFor(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
      {doomed && <DeleteLayoutSheet layout={doomed} onClose={() => setDoomed(null)} />}
    </Fill>
  );
}

function DeleteLayoutSheet({ layout, onClose }: { layout: Layout; onClose(): void }) {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const projects = useLibrary((state) => state.projects);
  const users = projectsOn({ projects }, layout.id).map(({ name, deletedAt }) =>
    deletedAt === null ? name : t("layouts.inUse.inTrash", { name }),
  );
  const question =
    users.length > 0
      ? {
          title: t("layouts.inUse.title"),
          body: [t("layouts.inUse.body", { count: users.length }), "", ...users].join("\n"),
          confirmLabel: t("common.duplicate"),
          onConfirm: () => duplicate(layout),
        }
      : {
          destructive: true,
          title: t("layouts.deleteTitle", { name: layout.name }),
          body: t("layouts.deleteBody"),
          confirmLabel: t("common.delete"),
          onConfirm: () => deleteLayout(bench, layout.id),
        };
  return <ConfirmSheet {...question} onClose={onClose} />;
}
