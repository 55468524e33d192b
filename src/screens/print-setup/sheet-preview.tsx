import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DrawingCanvas } from "@/components/drawing/drawing-canvas";
import { useSize } from "@/components/hooks/use-size";
import { useWorkbench } from "@/components/hooks/use-workbench";
import { Button, IconButton } from "@/components/ui/button";
import { Column, Fill, Inline } from "@/components/ui/flow";
import { LiveText } from "@/components/ui/live-text";
import { Text } from "@/components/ui/text";
import { photoIdsOf } from "@/design/needs";
import { clamp } from "@/drawing/geometry";
import { cellBox, cellCount, freeCells, NEW_SHEET, toggleCell } from "@/layouts/cells";
import { labelNumbers, pageCount, type Run } from "@/printing/impose";
import { RULER_OVERHANG_POINTS, RULER_POINTS, sheetPreview } from "@/printing/sheet-preview";
import { useFillEditor } from "@/screens/data-fill/use-fill";
import { useOpenProject, useProject } from "@/screens/project/use-project";
import { TOUCH_TARGET } from "@/styles/theme";
import { useColors } from "@/styles/use-colors";

interface SheetPreviewProps {
  run: Run;
  /** False while only the first page is known. */
  isCounted: boolean;
  onDrawn(): void;
}

export function SheetPreview({ run, isCounted, onDrawn }: SheetPreviewProps) {
  const { t } = useTranslation();
  const { setFill } = useFillEditor();
  const isPlain = useProject(({ fill }) => fill.mode === "none");
  const [measuredSize, onLayout] = useSize();
  // Deferred, so that React mounts the page and its cell targets in short tasks.
  const size = useDeferredValue(measuredSize);
  const tallest = Math.max(420, useWindowDimensions().height * 0.62);
  const [requestedPage, setPage] = useState(0);
  const { layout, firstCells } = run.sheets;
  const pages = pageCount(run);
  const page = clamp(requestedPage, 0, Math.max(0, pages - 1));
  const counts = {
    labels: t("printing.labels", { count: run.labels.length }),
    pages: t("printing.pages", { count: pages }),
  };
  const hasRoom =
    isPlain && !run.skipped && run.labels.length > 0 && run.labels.length < firstCells.length;

  return (
    <Column gap="xs" onLayout={onLayout}>
      <View style={styles.summary}>
        <Inline>
          <Fill>
            <LiveText>{isCounted ? t("printing.summary", counts) : t("fill.counting")}</LiveText>
          </Fill>
          {hasRoom && (
            <Button
              look="bare"
              label={t("fill.fillSheet")}
              onPress={() => setFill({ wholeSheet: true })}
            />
          )}
        </Inline>
      </View>
      {size && (
        <Page
          run={run}
          page={page}
          onDrawn={onDrawn}
          point={Math.max(
            layout.pageWmm / (size.width - RULER_POINTS - RULER_OVERHANG_POINTS),
            layout.pageHmm / tallest,
          )}
        />
      )}
      {pages > 1 && (
        <View style={styles.pager}>
          <IconButton
            label={t("printing.previousPage")}
            icon={ChevronLeft}
            onPress={() => setPage((page + pages - 1) % pages)}
          />
          <LiveText size="small">{t("printing.pageOf", { page: page + 1, total: pages })}</LiveText>
          <IconButton
            label={t("printing.nextPage")}
            icon={ChevronRight}
            onPress={() => setPage((page + 1) % pages)}
          />
        </View>
      )}
      {takesMarks(run, page) && (
        <Text size="caption" tone="muted" centered>
          {t("printing.tapHint")}
        </Text>
      )}
    </Column>
  );
}

/** Only the job's own first sheet can be partly used. */
function takesMarks({ sheets, skipped }: Run, page: number): boolean {
  return page === 0 && !skipped?.pages && cellCount(sheets.layout) > 1;
}

interface PageProps extends Pick<SheetPreviewProps, "run" | "onDrawn"> {
  page: number;
  /** Millimetres to a screen point. */
  point: number;
}

function Page({ run, page, point, onDrawn }: PageProps) {
  const { measure } = useWorkbench();
  const design = useProject((project) => project.design);
  const rulerColor = useColors().muted;
  const drawing = useMemo(
    () => sheetPreview(run, { page, point, rulerColor, measure }),
    [run, page, point, rulerColor, measure],
  );
  return (
    <View style={styles.page}>
      <DrawingCanvas
        drawing={drawing}
        onDrawn={onDrawn}
        photoIds={photoIdsOf(design)}
        width={drawing.width / point}
      />
      {takesMarks(run, page) && <CellTargets run={run} point={point} />}
    </View>
  );
}

/** Skia has nothing for a finger or a screen reader to find, so a view lies over each cell. */
function CellTargets({ run, point }: Pick<PageProps, "run" | "point">) {
  const { t } = useTranslation();
  const { edit } = useOpenProject();
  const { layout, firstCells } = run.sheets;
  const free = new Set(firstCells);
  const numbers = labelNumbers(run, 0);

  function nameOf(index: number): string {
    const [cell, label] = [index + 1, numbers.get(index)];
    if (!free.has(index)) return t("printing.cell.used", { cell });
    return label ? t("printing.cell.filled", { cell, label }) : t("printing.cell.empty", { cell });
  }

  return freeCells(layout, NEW_SHEET).map((cell) => {
    const { x, y, width, height } = cellBox(layout, cell);
    return (
      <Pressable
        key={cell}
        role="checkbox"
        aria-checked={!free.has(cell)}
        aria-label={nameOf(cell)}
        onPress={() => edit((project) => ({ ...project, ...toggleCell(layout, project, cell) }))}
        style={{
          position: "absolute",
          left: RULER_POINTS + x / point,
          top: RULER_POINTS + y / point,
          width: width / point,
          height: height / point,
        }}
      />
    );
  });
}

const styles = StyleSheet.create({
  summary: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  page: { alignSelf: "center" },
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
