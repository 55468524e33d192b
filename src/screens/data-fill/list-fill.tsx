import FileUp from "lucide-react-native/icons/file-up";
import Keyboard from "lucide-react-native/icons/keyboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useTask } from "@/components/hooks/use-task";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Deferred } from "@/components/ui/deferred";
import { Column } from "@/components/ui/flow";
import { Notice } from "@/components/ui/notice";
import { TaskStatus } from "@/components/ui/progress";
import { Row } from "@/components/ui/row";
import { Card, CardBody, Section } from "@/components/ui/section";
import { Select } from "@/components/ui/select";
import { Text } from "@/components/ui/text";
import { type ReadContext, readListFile, readWithDelimiter } from "@/fill/read-list";
import { DELIMITERS, type List } from "@/fill/schema";
import { listFailure } from "@/i18n/failure-messages";
import { useGoTo, useNeeds, useOpenProject, useProject } from "@/screens/project/use-project";
import { AddColumnsOffer } from "./add-columns";
import { FirstRows } from "./first-rows";
import { ListShapeRow } from "./list-shape";
import { ListUse } from "./list-use";
import { useFillEditor } from "./use-fill";

/** `findings` sums up what the check has found in the list. */
export function ListFill({ findings }: { findings: ReactNode }) {
  const { t } = useTranslation();
  const { pickers } = useWorkbench().services;
  const { flush } = useOpenProject();
  const { loadList } = useFillEditor();
  const goTo = useGoTo();
  const list = useProject(({ fill }) => fill.list);
  const { placeholders } = useNeeds();
  const task = useTask(listFailure);

  const load = (read: (context: ReadContext) => Promise<List | null>) =>
    task.run(t("fill.list.reading"), (pace) => loadList(read, pace));

  function pick() {
    // Android may end the app while the picker is up.
    flush();
    load(async (context) => {
      const file = await pickers.file();
      return file && readListFile(file, context);
    });
  }

  return (
    <>
      <Column gap="sm">
        {!list && (
          <Text size="small" tone="muted">
            {t("fill.list.intro")}
          </Text>
        )}
        <Button
          icon={FileUp}
          label={t(list?.fileName ? "fill.list.replace" : "fill.list.pick")}
          disabled={task.isRunning}
          onPress={pick}
        />
        <Button
          look="outline"
          icon={Keyboard}
          label={t(list?.fileName === "" ? "fill.list.edit" : "fill.list.type")}
          disabled={task.isRunning}
          onPress={() => goTo("typed-list")}
        />
        <TaskStatus task={task} />
        <ReplacedListNotice />
      </Column>
      {list && (
        <Deferred>
          {placeholders.length === 0 ? <AddColumnsOffer list={list} /> : findings}
          <Section title={list.fileName || t("fill.list.typedName")}>
            <Card>
              <FirstRows list={list} />
              <Row
                opens
                title={t("fill.list.chooseRows")}
                detail={t(list.unchosen.length > 0 ? "fill.list.someRows" : "fill.list.allRows")}
                onPress={() => goTo("rows")}
              />
              <ListShapeRow list={list} />
              <CardBody>
                <Select
                  label={t("fill.list.delimiter")}
                  value={list.delimiter}
                  options={DELIMITERS.map((value) => ({
                    value,
                    label: t(`fill.list.delimiters.${value}`),
                  }))}
                  onChange={(delimiter) =>
                    load((context) => readWithDelimiter(list, delimiter, context))
                  }
                />
              </CardBody>
            </Card>
          </Section>
          <ListUse list={list} />
        </Deferred>
      )}
    </>
  );
}

function ReplacedListNotice() {
  const { t } = useTranslation();
  const { restoreReplacedList } = useFillEditor();
  const replacedList = useStore(useOpenProject().store, (state) => state.replacedList);
  if (!replacedList) return null;
  return (
    <Notice
      status="accent"
      body={t("fill.list.replaced", { name: replacedList.fileName || t("fill.list.typedName") })}
      action={{ label: t("fill.list.undoReplace"), onPress: restoreReplacedList }}
    />
  );
}
