import { rescaleDesign } from "@/design/rescale";
import type { Design } from "@/design/schema";
import type { Size } from "@/drawing/geometry";
import { NEW_SHEET, turnPage } from "@/layouts/cells";
import { isRoll } from "@/layouts/paper";
import type { Layout } from "@/layouts/schema";
import type { Project } from "./schema";

/** Narrower than any shipping label. */
const ADDRESS_ROLL_MM = 70;

/** The catalogue gives address rolls as they are fed, narrow edge first. They are read lengthwise. */
function isReadTurned(layout: Layout): boolean {
  return (
    layout.builtIn && isRoll(layout) && layout.labelWmm < Math.min(layout.labelHmm, ADDRESS_ROLL_MM)
  );
}

function sizeAsRead({ labelWmm, labelHmm }: Layout, turned: boolean): Size {
  return turned ? { width: labelHmm, height: labelWmm } : { width: labelWmm, height: labelHmm };
}

export function blankDesign(layout: Layout): Design {
  const turned = isReadTurned(layout);
  const { width, height } = sizeAsRead(layout, turned);
  return {
    widthMm: width,
    heightMm: height,
    turned,
    shape: layout.shape,
    previousSizes: [],
    elements: [],
  };
}

/**
 * The design at its layout's present size. Doing this on opening, and not when a layout is edited,
 * means that an edit or a restore never has to change many records at once.
 */
export function fitToLayout(design: Design, layout: Layout): Design {
  return rescaleDesign({ ...design, shape: layout.shape }, sizeAsRead(layout, design.turned));
}

export function withLayout(project: Project, layout: Layout): Project {
  if (layout.id === project.layoutId) return project;
  const design = fitToLayout({ ...project.design, turned: isReadTurned(layout) }, layout);
  return { ...project, ...NEW_SHEET, layoutId: layout.id, pageTurned: false, design };
}

/** Reads the same label the other way: a wide design becomes an upright one. */
export function withDesignTurned(project: Project, layout: Layout): Project {
  return {
    ...project,
    design: fitToLayout({ ...project.design, turned: !project.design.turned }, layout),
  };
}

export function layoutAsFed({ pageTurned }: Pick<Project, "pageTurned">, layout: Layout): Layout {
  return pageTurned && isRoll(layout) ? turnPage(layout) : layout;
}
