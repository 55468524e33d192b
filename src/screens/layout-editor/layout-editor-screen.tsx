import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { DrawingStage } from "@/components/drawing/drawing-canvas";
import { useLibrary, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Fill, Inline } from "@/components/ui/flow";
import { useLeaveGuard } from "@/components/ui/leave-guard";
import { Notice } from "@/components/ui/notice";
import { Band, Footer, goBack, Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { layoutName, lengthText } from "@/i18n/layout-words";
import { checkDraft, draftOf, starterLayout } from "@/layouts/layout-draft";
import type { Layout } from "@/layouts/schema";
import { blankSheet } from "@/layouts/sheet-marks";
import { findLayout } from "@/layouts/stock";
import { freeName } from "@/projects/project-list";
import { projectsOn, saveLayout } from "@/stores/layout-actions";
import { LayoutFields } from "./layout-fields";

/** Below this much free height the preview scrolls with the form, to leave it room. */
const PINNED_PREVIEW_FROM = 500;

/** The address names the layout to edit, or "new" with an optional layout to start `from`. */
export function LayoutEditorScreen() {
  const { t } = useTranslation();
  const bench = useWorkbench();
  const { id, from = "" } = useLocalSearchParams<{ id: string; from?: string }>();
  const layouts = useLibrary((state) => state.layouts);
  const users = useLibrary((state) => projectsOn(state, id).length);

  function newLayout(): Layout {
    const model = findLayout(layouts, from);
    const name = model
      ? t("layouts.copyName", { name: layoutName(model) })
      : t("layouts.editor.defaultName");
    return {
      ...(model ?? starterLayout(bench.services.region)),
      id: bench.services.newId(),
      builtIn: false,
      name: freeName(name, layouts.values()),
    };
  }

  const [initial] = useState(() => draftOf(layouts.get(id) ?? newLayout()));
  const [draft, setDraft] = useState(initial);
  const guard = useLeaveGuard(draft !== initial);
  const room = useWindowDimensions().height - useKeyboardState((keyboard) => keyboard.height);
  const { layout } = draft;
  const { excess, canSave } = checkDraft(draft);

  function save() {
    saveLayout(bench, { ...layout, name: layout.name.trim() || initial.layout.name });
    guard.release();
    goBack();
  }

  const isPinned = room >= PINNED_PREVIEW_FROM;
  const height = isPinned ? Math.round(room * 0.24) : 180;
  const preview = (
    <DrawingStage
      label={t("layouts.editor.preview")}
      drawing={blankSheet(layout, height)}
      height={height}
    />
  );
  const overruns = excess.map(({ way, byMm }) =>
    t(`layouts.editor.excess.${way}`, { by: lengthText(byMm, layout.unit) }),
  );
  return (
    <Screen title={t(layouts.has(id) ? "layouts.editor.editTitle" : "layouts.create")}>
      {isPinned && <Band>{preview}</Band>}
      <Scroll>
        {!isPinned && preview}
        {users > 0 && <Notice status="accent" body={t("layouts.editor.inUse", { count: users })} />}
        <LayoutFields draft={draft} onChange={setDraft} />
      </Scroll>
      <Footer>
        <Inline>
          <Fill>
            {excess.length > 0 && (
              <Notice
                status="danger"
                title={t("layouts.editor.misfit")}
                body={overruns.join(", ")}
              />
            )}
            {canSave && <Notice status="success" body={t("layouts.editor.fits")} />}
          </Fill>
          <Button look="accent" label={t("common.save")} disabled={!canSave} onPress={save} />
        </Inline>
      </Footer>
      {guard.question}
    </Screen>
  );
}
