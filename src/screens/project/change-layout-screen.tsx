import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { Band, goBack, Screen } from "@/components/ui/screen";
import type { Layout } from "@/layouts/schema";
import { withLayout } from "@/projects/project-layout";
import { LayoutBrowser } from "@/screens/layouts/layout-browser";
import { useOpenProject, useProject } from "./use-project";

/** With `isMissing`, it stands in for the project's screens until a layout is chosen. */
export function ChangeLayoutScreen({ isMissing }: { isMissing?: boolean }) {
  const { t } = useTranslation();
  const { edit } = useOpenProject();
  const id = useProject((project) => project.layoutId);

  function choose(layout: Layout) {
    edit((project) => withLayout(project, layout));
    if (!isMissing) goBack();
  }

  return (
    <Screen title={t("layouts.change")}>
      {isMissing && (
        <Band>
          <Notice status="warning" body={t("projects.open.layoutMissing")} />
        </Band>
      )}
      <LayoutBrowser pinned={{ as: "current", id }} onChoose={choose} />
    </Screen>
  );
}
