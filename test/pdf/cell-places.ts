import { element, project } from "../builders";
import { paperOf } from "./ink";

/** Label width and height, columns, rows, left, top, and the pitch across and down, from the makers' figures. */
export const MAKERS_GRIDS = {
  "letter-30": [66.675, 25.4, 3, 10, 4.7625, 12.7, 69.85, 25.4],
  "letter-10": [101.6, 50.8, 2, 5, 3.96875, 12.7, 106.3625, 50.8],
  "a4-21": [63.5, 38.1, 3, 7, 7.2, 15.15, 66.04, 38.1],
  "a4-14": [99.06, 38.1, 2, 7, 4.67, 15.15, 101.6, 38.1],
  "a4-65": [38.1, 21.17, 5, 13, 4.67, 10.9, 40.64, 21.17],
  "single-62x29": [62, 29, 1, 1, 0, 0, 0, 0],
  "single-54x25": [54, 25, 1, 1, 0, 0, 0, 0],
  "single-4x6": [101.6, 152.4, 1, 1, 0, 0, 0, 0],
  "single-100x150": [100, 150, 1, 1, 0, 0, 0, 0],
};

export const FULL_PAGES = 12;

/** Prints a dot near two corners of every label. Gives the first and last page, and where the dots belong. */
export async function measureCells(layoutId, print) {
  const [width, height, cols, rows, left, top, pitchX, pitchY] = MAKERS_GRIDS[layoutId];
  const dots = [
    [4, 4],
    [width - 4, height - 4],
  ];
  const elements = dots.map(([x, y]) =>
    element("ellipse", [x - 1, y - 1, 2, 2], { strokeMm: 0, filled: true }),
  );
  const { pdf } = await print(
    project({ layoutId, elements, fill: { copies: cols * rows * FULL_PAGES } }),
  );
  const places = Array.from({ length: cols * rows }, (_, cell) =>
    dots.map(([x, y]) => ({
      x: left + (cell % cols) * pitchX + x,
      y: top + Math.floor(cell / cols) * pitchY + y,
    })),
  ).flat();
  const papers = [await paperOf(pdf, 1, 200), await paperOf(pdf, FULL_PAGES, 200)];
  return { pdf, places, papers };
}

export function worstMiss({ places, papers }) {
  const misses = papers.flatMap((paper) =>
    places.map(({ x, y }) => {
      const found = paper.centreNear(x, y, 3);
      return Math.hypot(found.x - x, found.y - y);
    }),
  );
  return Math.max(...misses);
}
