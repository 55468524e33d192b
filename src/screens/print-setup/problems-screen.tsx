import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Inline } from "@/components/ui/flow";
import { Row } from "@/components/ui/row";
import { goBack, Screen } from "@/components/ui/screen";
import { LongList } from "@/components/ui/scroll";
import { blockerMessage, findingMessage, placeName } from "@/i18n/problem-messages";
import { type Problem, severityOf } from "@/printing/check";
import { RowSheet, SEVERITY_STATUS } from "@/screens/data-fill/row-sheet";
import { useCheck } from "@/screens/project/use-check";
import { useContent, useLayout, useProject } from "@/screens/project/use-project";

export function ProblemsScreen() {
  const { t } = useTranslation();
  const id = useProject((project) => project.id);
  const { unit } = useLayout();
  const content = useContent();
  const { mode } = content.fill;
  const { latest } = useCheck(content);
  const [shownRow, setShownRow] = useState<number | null>(null);

  function visit({ row, finding }: Problem) {
    const isAboveData =
      mode === "list" && row !== null && row <= (content.fill.list?.headerRow ?? 0);
    const isSetInDataFill =
      isAboveData ||
      "name" in finding ||
      finding.kind === "set-aside" ||
      finding.kind === "unused-data" ||
      finding.kind === "unused-number";
    if (isSetInDataFill) router.dismissTo({ pathname: "/project/[id]/fill", params: { id } });
    else if (row === null) router.dismissTo({ pathname: "/project/[id]", params: { id } });
    else setShownRow(row);
  }

  function body() {
    if (!latest) return <Loading />;
    if (latest.problems.length > 0) {
      return (
        <LongList
          data={latest.problems}
          renderItem={({ item }) => <ProblemRow problem={item} onPress={() => visit(item)} />}
        />
      );
    }
    return (
      <EmptyState
        title={
          latest.blocker ? blockerMessage(latest.blocker, { unit, mode }) : t("printing.check.none")
        }
      >
        <Button look="accent" label={t("common.done")} onPress={goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen title={t("printing.check.title")}>
      {body()}
      {shownRow !== null && <RowSheet row={shownRow} onClose={() => setShownRow(null)} />}
    </Screen>
  );
}

function ProblemRow({ problem: { row, finding }, onPress }: { problem: Problem; onPress(): void }) {
  const { t } = useTranslation();
  const mode = useProject(({ fill }) => fill.mode);
  const { unit } = useLayout();
  const severity = severityOf(finding);
  return (
    <Row
      opens
      title={placeName(row, mode)}
      detail={findingMessage(finding, unit)}
      onPress={onPress}
    >
      <Inline>
        <Badge
          status={SEVERITY_STATUS[severity]}
          label={t(`printing.check.severities.${severity}`)}
        />
      </Inline>
    </Row>
  );
}
