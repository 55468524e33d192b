import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useScene, useWorkbench } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SwitchRow } from "@/components/ui/row";
import { Scroll } from "@/components/ui/scroll";
import { Card } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { addElement } from "@/design/edits";
import { createElement } from "@/design/new-elements";
import type { Design } from "@/design/schema";
import { lineSummary, NO_VALUES } from "@/fill/entries";
import { setHeaderRow } from "@/fill/list-edits";
import type { List } from "@/fill/schema";
import { excerpt } from "@/i18n/problem-messages";
import { contentOf } from "@/printing/job";
import { applyAssignments, isFillable, suggestAssignments } from "@/projects/column-assignments";
import { LabelPreview } from "@/screens/project/label-preview";
import { useOpenProject, useProject } from "@/screens/project/use-project";
import { ColumnPickerRow } from "./column-picker-row";
import { useFillEditor } from "./use-fill";

export function AddColumnsOffer({ list }: { list: List }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Notice
        status="accent"
        title={t("fill.addColumns.title")}
        body={t("fill.addColumns.body")}
        action={{ label: t("fill.addColumns.action"), onPress: () => setOpen(true) }}
      />
      {isOpen && <AddColumnsSheet list={list} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Assigns columns to each text and barcode, with a preview of the first row's label. */
function AddColumnsSheet({ list, onClose }: { list: List; onClose(): void }) {
  const { t } = useTranslation();
  const { edit } = useOpenProject();
  const fill = useProject((project) => project.fill);
  const baseDesign = useDesignWithText();
  const [assignments, setAssignments] = useState(() => suggestAssignments(baseDesign, list));
  const elements = baseDesign.elements.filter(isFillable);
  const design = applyAssignments(baseDesign, list, assignments);
  const { composer, entries } = contentOf({ design, fill }, 0, useScene());
  const firstEntry = entries.at(list.rows.findIndex((cells) => cells.length > 0));

  function confirmAssignments() {
    onClose();
    edit((project) => ({ ...project, design }));
  }

  const footer = (
    <Button
      grow
      look="accent"
      label={t("fill.addColumns.confirm")}
      disabled={[...assignments.values()].every((indexes) => indexes.length === 0)}
      onPress={confirmAssignments}
    />
  );
  return (
    <Sheet title={t("fill.addColumns.action")} onClose={onClose} footer={footer}>
      <Scroll gap="md">
        <LabelPreview label={composer.label(firstEntry?.values ?? NO_VALUES)} />
        <Card>
          {elements.map((element) => (
            <ColumnPickerRow
              key={element.id}
              element={element}
              headers={list.headers}
              isInitiallyExpanded={elements.length === 1}
              columnIndexes={assignments.get(element.id) ?? []}
              onChange={(indexes) => setAssignments(new Map(assignments).set(element.id, indexes))}
            />
          ))}
        </Card>
        {list.headerRow <= 1 && <HeaderSwitch list={list} />}
      </Scroll>
    </Sheet>
  );
}

/** Returns the project's design, with an empty text added if it has none to receive columns. */
function useDesignWithText(): Design {
  const { newId } = useWorkbench().services;
  const [textId] = useState(() => newId());
  const design = useProject((project) => project.design);
  if (design.elements.some((element) => element.kind === "text")) return design;
  return addElement(design, createElement(design, textId, { kind: "text", text: "" }));
}

/** A list without a header would otherwise lose its first entry unnoticed. */
function HeaderSwitch({ list }: { list: List }) {
  const { t } = useTranslation();
  const { editList } = useFillEditor();
  const hasHeader = list.headerRow > 0;
  const text = excerpt(lineSummary(hasHeader ? list.headers : (list.rows[0] ?? [])));
  return (
    <Card>
      <SwitchRow
        title={t("fill.typed.hasHeader")}
        detail={t(
          hasHeader ? "fill.addColumns.firstLineSkipped" : "fill.addColumns.firstLinePrinted",
          { text },
        )}
        value={hasHeader}
        onChange={(isOn) => editList((current) => setHeaderRow(current, isOn ? 1 : 0))}
      />
    </Card>
  );
}
