import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { blockerMessage, problemMessage } from "@/i18n/problem-messages";
import { type Checked, tally } from "@/printing/check";
import { useGoTo, useLayout, useProject } from "./use-project";

/** What the check found, worst first. Nothing when every label is right. */
export function CheckSummary({ checked: { problems, blocker } }: { checked: Checked }) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const terms = { unit: useLayout().unit, mode: useProject(({ fill }) => fill.mode) };
  const { rows, worst } = tally(problems);
  const action = worst && { label: t("printing.check.review"), onPress: () => goTo("problems") };
  if (blocker)
    return <Notice status="danger" body={blockerMessage(blocker, terms)} action={action} />;
  if (!worst) return null;

  const title = (["error", "warning", "note"] as const)
    .filter((severity) => rows[severity] > 0)
    .map((severity) => t(`printing.check.counts.${severity}`, { count: rows[severity] }))
    .join(" · ");
  return (
    <Notice
      status={rows.error + rows.warning > 0 ? "warning" : "accent"}
      title={title}
      body={problemMessage(worst, terms)}
      action={action}
    />
  );
}
