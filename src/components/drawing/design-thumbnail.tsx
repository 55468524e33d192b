import { useWorkbench } from "@/components/hooks/use-workbench";
import { createComposer } from "@/design/compose";
import { labelBox } from "@/design/footprint";
import { photoIdsOf } from "@/design/needs";
import type { Design } from "@/design/schema";
import { boxOf, contain, inset, type Size } from "@/drawing/geometry";
import type { Drawing } from "@/drawing/skia-painter";
import { NO_VALUES, type Values } from "@/fill/entries";
import { labelOutline } from "@/layouts/cells";
import { DIE_CUT } from "@/layouts/sheet-marks";
import { type LabelCut, labelDrawing, UNCUT } from "@/printing/label-image";
import { sceneOf } from "@/stores/workbench";
import { Thumbnail } from "./thumbnail";

interface DesignThumbnailProps extends Size {
  /** A project, or anything else with a design. */
  of: { design: Design };
  cut: LabelCut | undefined;
  values?: Values;
}

export function DesignThumbnail({
  of,
  cut = UNCUT,
  values = NO_VALUES,
  ...size
}: DesignThumbnailProps) {
  const bench = useWorkbench();
  const { design } = of;

  function draw(): Drawing {
    const scene = sceneOf(bench, bench.library.store.getState().photos);
    const label = labelDrawing(design, createComposer(design, scene).label(values).marks(), cut);
    const width = (0.7 * label.width) / contain(label, boxOf(size)).width;
    const edge = labelOutline(cut, inset(labelBox(design), width / 2));
    return {
      ...label,
      marks: [...label.marks, { kind: "path", d: edge, stroke: { color: DIE_CUT, width } }],
    };
  }

  return <Thumbnail {...size} of={of} draw={draw} photoIds={photoIdsOf(design)} />;
}
