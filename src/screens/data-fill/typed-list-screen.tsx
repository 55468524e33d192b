import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTask } from "@/components/hooks/use-task";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { useLeaveGuard } from "@/components/ui/leave-guard";
import { TaskStatus } from "@/components/ui/progress";
import { SwitchRow } from "@/components/ui/row";
import { Footer, goBack, Screen } from "@/components/ui/screen";
import { Scroll } from "@/components/ui/scroll";
import { Card } from "@/components/ui/section";
import { listText } from "@/fill/list-edits";
import { getFirstLine, readTypedList, startsWithHeader } from "@/fill/typed-list";
import { listFailure } from "@/i18n/failure-messages";
import { useNeeds, useProject } from "@/screens/project/use-project";
import { useFillEditor } from "./use-fill";

export function TypedListScreen() {
  const { t } = useTranslation();
  const { loadList } = useFillEditor();
  const { placeholders } = useNeeds();
  const typed = useProject(({ fill: { list } }) => (list?.fileName === "" ? list : null));
  const [initial] = useState(() => (typed ? listText(typed) : ""));
  const [text, setText] = useState(initial);
  const [headerOverride, setHeaderOverride] = useState<boolean | null>(null);
  const hasSameFirstLine = typed !== null && getFirstLine(text) === getFirstLine(initial);
  const hasHeader =
    headerOverride ??
    (hasSameFirstLine ? typed.headerRow > 0 : startsWithHeader(text, placeholders));
  const guard = useLeaveGuard(text !== initial);
  const task = useTask(listFailure);

  function finish() {
    task.run(t("fill.list.reading"), async (pace) => {
      await loadList((context) => readTypedList(text, hasHeader, context), pace);
      guard.release();
      goBack();
    });
  }

  return (
    <Screen title={t("fill.typed.title")}>
      <Scroll gap="lg">
        <TextField
          label={t("fill.typed.label")}
          hint={t("fill.typed.hint")}
          lines={8}
          value={text}
          onChangeText={setText}
          autoCorrect={false}
          autoFocus
        />
        <Card>
          <SwitchRow
            title={t("fill.typed.hasHeader")}
            value={hasHeader}
            onChange={setHeaderOverride}
          />
        </Card>
      </Scroll>
      <Footer>
        <TaskStatus task={task} />
        <Button
          look="accent"
          label={t("fill.typed.use")}
          disabled={task.isRunning || text.trim() === ""}
          onPress={finish}
        />
      </Footer>
      {guard.question}
    </Screen>
  );
}
