import { createPace } from "@/base/pace";
import { findingMessage } from "@/i18n/problem-messages";
import { checkLabels } from "@/printing/check";
import { contentOf } from "@/printing/job";
import { withListFile } from "../dev/node/print-job";
import { pickedFile } from "./builders";
import { evenMeasure } from "./fakes/device";

export const SCENE = {
  measure: evenMeasure,
  today: new Date(2027, 0, 7),
  photoSize: () => ({ width: 80, height: 40 }),
};

export function leaves(marks) {
  return marks.flatMap((mark) => (mark.kind === "group" ? leaves(mark.marks) : mark));
}

export function linesOf(marks) {
  return leaves(marks).flatMap((mark) => (mark.kind === "text" ? mark.text : []));
}

/** Each label's lines of text, and the problems as the user reads them. */
export async function check(project, csv?) {
  const filled = csv === undefined ? project : await withListFile(project, pickedFile(csv));
  const { labels, problems, blocker } = await checkLabels(
    contentOf(filled, 30, SCENE),
    createPace(),
  );
  return {
    labels,
    blocker,
    lines: labels.map((label) => linesOf(label.marks())),
    problems: problems.map(({ row, finding }) => ({
      row,
      kind: finding.kind,
      message: findingMessage(finding, "mm"),
    })),
  };
}
