import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLibrary } from "@/components/hooks/use-workbench";
import { Button } from "@/components/ui/button";
import { Segmented } from "@/components/ui/choices";
import { Field } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { NumberField } from "@/components/ui/number-field";
import { SwitchRow } from "@/components/ui/row";
import { Card, CardBody, Section } from "@/components/ui/section";
import { cellCount, freeCells, NEW_SHEET } from "@/layouts/cells";
import { isRoll } from "@/layouts/paper";
import { layoutAsFed } from "@/projects/project-layout";
import type { Project } from "@/projects/schema";
import { LayoutRow } from "@/screens/layouts/layout-browser";
import { useGoTo, useLayout, useOpenProject, useProject } from "@/screens/project/use-project";

export function SheetSection() {
  const { t } = useTranslation();
  const { edit } = useOpenProject();
  const project = useProject((open) => open);
  const layout = useLayout();
  const goTo = useGoTo();
  const cells = cellCount(layout);
  const fed = layoutAsFed(project, layout);
  const set = (change: Partial<Project>) => edit((old) => ({ ...old, ...change }));
  return (
    <Section title={t("printing.sections.sheet")}>
      <Card>
        <LayoutRow match={{ layout }} onPress={() => goTo("change-layout")} />
        {cells > 1 && (
          <CardBody>
            <NumberField
              label={t("printing.skipFirst")}
              value={project.skipFirst}
              min={0}
              max={cells - 1}
              onChange={(skipFirst) => set({ skipFirst })}
            />
            {freeCells(layout, project).length < cells && (
              <Button
                look="outline"
                label={t("printing.newSheet")}
                onPress={() => set(NEW_SHEET)}
              />
            )}
          </CardBody>
        )}
        {isRoll(layout) && layout.pageWmm !== layout.pageHmm && (
          <CardBody>
            <Field label={t("printing.feed")}>
              <Segmented
                label={t("printing.feed")}
                value={fed.pageWmm > fed.pageHmm ? "wide" : "narrow"}
                options={(["wide", "narrow"] as const).map((value) => ({
                  value,
                  label: t(`printing.feeds.${value}`),
                }))}
                onChange={() => set({ pageTurned: !project.pageTurned })}
              />
            </Field>
          </CardBody>
        )}
        <SwitchRow
          title={t("printing.cutLines")}
          detail={t("printing.cutLinesHint")}
          value={project.cutLines}
          onChange={(cutLines) => set({ cutLines })}
        />
      </Card>
    </Section>
  );
}

/** Offers the sheet that the last print on this layout left partly used, whichever project that was. */
export function LeftoverOffer() {
  const { t } = useTranslation();
  const { edit } = useOpenProject();
  const layout = useLayout();
  const usedCells = useLibrary(({ leftovers }) => leftovers.get(layout.id)?.usedCells);
  const freeNow = useProject((project) => freeCells(layout, project).join());
  if (!usedCells?.length) return null;
  const sheet = { usedCells, skipFirst: 0 };
  const left = freeCells(layout, sheet);
  if (left.join() === freeNow) return null;
  const action = {
    label: t("printing.leftover.action"),
    onPress: () => edit((project) => ({ ...project, ...sheet })),
  };
  return (
    <Notice
      status="accent"
      title={t("printing.leftover.title", { count: left.length })}
      action={action}
    />
  );
}

/**
 * Offers to clear the used cells of a printed project, until the user changes them. They are not
 * cleared automatically, because that would shift the labels on every page of a reprint.
 */
export function NewSheetOffer() {
  const { t } = useTranslation();
  const { edit } = useOpenProject();
  const layout = useLayout();
  const isPrinted = useProject((project) => project.printedAt !== null);
  const usedCount = useProject((project) => cellCount(layout) - freeCells(layout, project).length);
  const [initialUsedCount] = useState(usedCount);
  if (!isPrinted || usedCount === 0 || usedCount !== initialUsedCount) return null;
  return (
    <Notice
      status="warning"
      body={t("printing.stillSkipped", { count: usedCount })}
      action={{
        label: t("printing.startOnNewSheet"),
        onPress: () => edit((project) => ({ ...project, ...NEW_SHEET })),
      }}
    />
  );
}
