import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Screen } from "@/components/ui/screen";
import { suggestedLayout, TEMPLATE_IDS } from "@/projects/templates";
import { LayoutBrowser } from "@/screens/layouts/layout-browser";
import { useStartProject } from "./use-start-project";

export function FirstLayoutScreen() {
  const { t } = useTranslation();
  const { region } = useWorkbench().services;
  const params = useLocalSearchParams<{ template?: string }>();
  const template = TEMPLATE_IDS.find((id) => id === params.template);
  const { start } = useStartProject();
  return (
    <Screen title={t("layouts.choose")}>
      <LayoutBrowser
        pinned={template && { as: "suggested", id: suggestedLayout(template, region).id }}
        onChoose={(layout) => start(template, layout)}
      />
    </Screen>
  );
}
