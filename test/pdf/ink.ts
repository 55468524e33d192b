import { PNG } from "pngjs";
import { MM_PER_INCH } from "@/drawing/units";

/** A rendered page, to be measured as one would measure paper. Lengths are millimetres. */
export async function paperOf(pdf, page = 1, dpi = 300) {
  const { data, width, height } = PNG.sync.read(await pdf.png(page, dpi));
  const pixel = MM_PER_INCH / dpi;

  /** The centre of the ink within `reachX` and `reachY` of a point, to a fraction of a pixel. */
  function centreNear(x, y, reachX, reachY = reachX) {
    let [mass, sumX, sumY] = [0, 0, 0];
    for (
      let row = Math.max(0, Math.round((y - reachY) / pixel));
      row < Math.min(height, (y + reachY) / pixel);
      row++
    ) {
      for (
        let column = Math.max(0, Math.round((x - reachX) / pixel));
        column < Math.min(width, (x + reachX) / pixel);
        column++
      ) {
        const ink = 255 - data[(row * width + column) * 4 + 1];
        mass += ink;
        sumX += ink * (column + 0.5);
        sumY += ink * (row + 0.5);
      }
    }
    return { x: (sumX / mass) * pixel, y: (sumY / mass) * pixel };
  }

  return { centreNear };
}
