import type { Size } from "@/drawing/geometry";
import type { MeasureText } from "@/drawing/marks";
import { MM_PER_POINT } from "@/drawing/units";
import {
  mayBreakBetweenCharacters,
  splitAfterJoints,
  splitBetweenWide,
  splitCharacters,
} from "./text-breaks";

/** In ems. */
export const LINE_HEIGHT = 1.2;
export const SIZE_STEP_PT = 0.5;

/** More than any label holds. It bounds the work that one giant cell can cause. */
const MAX_FITTED_LENGTH = 20_000;
const SLACK = 1e-6;
const UNUSUAL_SPACE = /[^\n -~\u00a0-\u2027\u202a-\uffff]/g;

interface TextSpec extends Size {
  text: string;
  sizePt: number;
  minSizePt: number;
  bold: boolean;
}

/** Widths are in ems, so they serve every size that is tried. */
interface Line {
  text: string;
  width: number;
}

/** A run that is never broken, and how many spaces come before it. */
interface Piece extends Line {
  spaces: number;
}

export interface FittedText {
  sizePt: number;
  /** When the text overflows, the lines that would be wholly hidden are missing. */
  lines: Line[];
  overflows: boolean;
}

/**
 * The largest size, in half-point steps down to the minimum, at which the text fits its box with
 * no word broken. Words break only at the minimum.
 */
export function fitText(spec: TextSpec, measure: MeasureText): FittedText {
  const widthOf = (text: string) => measure(text, spec.bold);
  const space = widthOf(" ");
  const isCut = spec.text.length > MAX_FITTED_LENGTH;
  const paragraphs = spec.text
    .slice(0, MAX_FITTED_LENGTH)
    .replace(UNUSUAL_SPACE, " ")
    .split("\n")
    .map((line) => piecesOf(line, widthOf));
  const smallest = Math.min(spec.minSizePt, spec.sizePt);

  function fitAfter(steps: number): FittedText | null {
    const sizePt = Math.max(smallest, spec.sizePt - steps * SIZE_STEP_PT);
    const room = roomAt(spec, sizePt);
    const lines = wrap(paragraphs, space, room);
    const fits = lines.length <= room.lines && lines.every((line) => line.width <= room.width);
    return fits ? { sizePt, lines, overflows: isCut } : null;
  }

  let best = fitAfter(0);
  let low = 1;
  let high = best ? 0 : Math.ceil((spec.sizePt - smallest) / SIZE_STEP_PT);
  while (low <= high) {
    const middle = (low + high) >> 1;
    const fitted = fitAfter(middle);
    if (fitted) [best, high] = [fitted, middle - 1];
    else low = middle + 1;
  }
  if (best) return best;

  const room = roomAt(spec, smallest);
  const breakWide = (split: (word: string) => string[]) => (piece: Piece) =>
    piece.width <= room.width ? [piece] : subdivide(piece, split, widthOf);
  const broken = paragraphs.map((pieces) =>
    pieces.flatMap(breakWide(splitAfterJoints)).flatMap(breakWide(splitCharacters)),
  );
  const lines = wrap(broken, space, room);
  const spills = lines.length > room.lines || lines.some((line) => line.width > room.width);
  return { sizePt: smallest, lines, overflows: isCut || (spills && spec.text.trim() !== "") };
}

interface Room {
  width: number;
  lines: number;
}

function roomAt({ width, height }: Size, sizePt: number): Room {
  const em = sizePt * MM_PER_POINT;
  return { width: width / em + SLACK, lines: Math.floor(height / em / LINE_HEIGHT + SLACK) };
}

function piecesOf(line: string, widthOf: (text: string) => number): Piece[] {
  const pieces: Piece[] = [];
  const breaksAnywhere = mayBreakBetweenCharacters(line);
  let spaces = 0;
  for (const text of line.split(" ")) {
    if (text === "") {
      spaces++;
      continue;
    }
    if (breaksAnywhere) pieces.push(...subdivide({ text, spaces }, splitBetweenWide, widthOf));
    else pieces.push({ text, spaces, width: widthOf(text) });
    spaces = 1;
  }
  return pieces;
}

function subdivide(
  { text: word, spaces }: Omit<Piece, "width">,
  split: (word: string) => string[],
  widthOf: (text: string) => number,
): Piece[] {
  return split(word).map((text, index) => ({
    text,
    spaces: index === 0 ? spaces : 0,
    width: widthOf(text),
  }));
}

/** Stops one line past the room, which is enough to know that the text does not fit. */
function wrap(paragraphs: Piece[][], space: number, room: Room): Line[] {
  const lines: Line[] = [];
  for (const pieces of paragraphs) {
    let text = "";
    let width = 0;
    for (const piece of pieces) {
      const longer = width + piece.spaces * space + piece.width;
      if (text !== "" && longer <= room.width) {
        text += (piece.spaces === 1 ? " " : " ".repeat(piece.spaces)) + piece.text;
        width = longer;
        continue;
      }
      if (text !== "" && lines.push({ text, width }) > room.lines) return lines;
      text = piece.text;
      width = piece.width;
    }
    if (lines.push({ text, width }) > room.lines) break;
  }
  return lines;
}
