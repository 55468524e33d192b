import { useMemo, useState } from "react";
import { cellCount } from "@/layouts/cells";
import type { PrintRange } from "@/printing/impose";
import { type Sheets, sheetsOf } from "@/printing/job";
import { useLayout, useProject } from "@/screens/project/use-project";

/**
 * Returns the project's sheets. "Mark as printed" clears the used cells, which shifts every page, so
 * a later page range reuses the free cells saved by `rememberFirstSheet`.
 */
export function useSheets(range: PrintRange | null): {
  sheets: Sheets;
  rememberFirstSheet(): void;
} {
  const project = useProject((current) => current);
  const layout = useLayout();
  const [printedSheets, setPrintedSheets] = useState<Sheets | null>(null);
  const isPageRange = range?.of === "pages";

  const sheets = useMemo(() => {
    const current = sheetsOf(project, layout);
    const hasUsedCells = current.firstCells.length < cellCount(layout);
    if (!isPageRange || hasUsedCells || printedSheets?.layout !== layout) return current;
    return { ...current, firstCells: printedSheets.firstCells };
  }, [project, layout, isPageRange, printedSheets]);

  return { sheets, rememberFirstSheet: () => setPrintedSheets(sheets) };
}
