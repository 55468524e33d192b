import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Segmented } from "@/components/ui/choices";
import { Fill, Inline } from "@/components/ui/flow";
import { LiveText } from "@/components/ui/live-text";
import { Footer, Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import type { Checked } from "@/printing/check";
import { setFillMode } from "@/projects/project-fill";
import { CheckSummary } from "@/screens/project/check-summary";
import { useCheck } from "@/screens/project/use-check";
import { useContent, useGoTo, useOpenProject } from "@/screens/project/use-project";
import { PlainCopies } from "./copies-field";
import { ListFill } from "./list-fill";
import { NumberingFill } from "./numbering-fill";

const MODES = ["none", "numbering", "list"] as const;

export function DataFillScreen() {
  const { t } = useTranslation();
  const { newId } = useWorkbench().services;
  const { edit } = useOpenProject();
  const content = useContent();
  const { mode } = content.fill;
  const { latest: checked } = useCheck(content);
  return (
    <Screen title={t("fill.title")}>
      <Scroll>
        <Segmented
          label={t("fill.mode")}
          value={mode}
          options={MODES.map((value) => ({ value, label: t(`fill.modes.${value}`) }))}
          onChange={(next) => edit((project) => setFillMode(project, next, newId()))}
        />
        {mode === "none" && <PlainCopies />}
        {mode === "numbering" && <NumberingFill />}
        {mode === "list" && (
          <ListFill findings={checked?.problems[0] && <CheckSummary checked={checked} />} />
        )}
      </Scroll>
      <TotalFooter checked={checked} />
    </Screen>
  );
}

function TotalFooter({ checked }: { checked: Checked | undefined }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const blocker = checked?.blocker;
  const isOver = blocker?.kind === "too-many";
  const total = isOver ? blocker.total : checked?.labels.length;
  return (
    <Footer>
      {checked && isOver && <CheckSummary checked={checked} />}
      <Inline>
        <Fill>
          <LiveText numberOfLines={2}>
            {total === undefined ? t("fill.counting") : t("fill.total", { count: total })}
          </LiveText>
        </Fill>
        <Button
          look="accent"
          icon={Printer}
          label={t("printing.title")}
          disabled={isOver || blocker?.kind === "no-list"}
          onPress={() => goTo("print")}
        />
      </Inline>
    </Footer>
  );
}
