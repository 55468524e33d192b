import { bitIndex, emptyGrid, type Grid, isSet, setModule, transposed } from "./grid";
import { drawFormatInformation, fixedPatterns, skippingTiming } from "./patterns";
import { dataModules, type Format } from "./versions";

/** All that the codes of one format have in common, worked out once. */
interface Template {
  /** Where each bit of the codewords goes, as a bit index of the grid. */
  places: Uint16Array;
  /** For each mask, the finished code of all-zero data. XOR with the data makes any other. */
  overlays: { rows: Grid; columns: Grid }[];
}

type MaskRule = (x: number, y: number) => boolean;

const MASK_RULES: MaskRule[] = [
  (x, y) => (x + y) % 2 === 0,
  (_, y) => y % 2 === 0,
  (x) => x % 3 === 0,
  (x, y) => (x + y) % 3 === 0,
  (x, y) => (Math.floor(x / 3) + Math.floor(y / 2)) % 2 === 0,
  (x, y) => ((x * y) % 2) + ((x * y) % 3) === 0,
  (x, y) => (((x * y) % 2) + ((x * y) % 3)) % 2 === 0,
  (x, y) => (((x + y) % 2) + ((x * y) % 3)) % 2 === 0,
];

/** Every mask repeats after this many rows. */
const MASK_PERIOD = 12;

const templates = new Map<Format, Template>();

export function templateOf(format: Format): Template {
  const template = templates.get(format) ?? buildTemplate(format);
  templates.set(format, template);
  return template;
}

function buildTemplate({ version, level }: Format): Template {
  const { dark, reserved } = fixedPatterns(version);
  const overlays = MASK_RULES.map((rule, mask) => {
    const { words } = maskGrid(dark.side, rule);
    const rows = {
      ...dark,
      words: words.map((word, i) => (word & ~reserved.words[i]!) | dark.words[i]!),
    };
    drawFormatInformation(rows, level, mask);
    return { rows, columns: transposed(rows) };
  });
  return { places: dataPlaces(reserved, dataModules(version)), overlays };
}

function maskGrid(side: number, rule: MaskRule): Grid {
  const grid = emptyGrid(side);
  const { words, stride } = grid;
  for (let y = 0; y < MASK_PERIOD; y++) {
    for (let x = 0; x < side; x++) if (rule(x, y)) setModule(grid, x, y);
  }
  for (let top = 0; top < words.length; top += stride) {
    for (let i = top + MASK_PERIOD; i < top + side; i++) words[i] = words[i - MASK_PERIOD]!;
  }
  return grid;
}

/** Data snakes up and down pairs of columns, starting at the bottom right. */
function dataPlaces(reserved: Grid, count: number): Uint16Array {
  const { side } = reserved;
  const places = new Uint16Array(count);
  let placed = 0;
  for (let column = side - 2, upward = true; column > 0; column -= 2, upward = !upward) {
    const x = skippingTiming(column);
    for (let step = 0; step < side; step++) {
      const y = upward ? side - 1 - step : step;
      if (!isSet(reserved, x, y)) places[placed++] = bitIndex(reserved, x, y);
      if (!isSet(reserved, x - 1, y)) places[placed++] = bitIndex(reserved, x - 1, y);
    }
  }
  return places;
}
