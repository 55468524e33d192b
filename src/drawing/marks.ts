import type { Box, Matrix } from "./geometry";

/**
 * The drawing primitives that both painters know. Lengths are millimetres until a group's
 * transform says otherwise. Colours and path data come from our own code, never from users.
 */
export type Mark = PathMark | TextMark | ImageMark | GroupMark;

export interface PathMark {
  kind: "path";
  /** SVG path data. */
  d: string;
  fill?: string;
  stroke?: Stroke;
}

interface Stroke {
  color: string;
  width: number;
  /** Round ends and corners, in place of flat ends and sharp corners. */
  round?: boolean;
}

/** One line, which each painter stretches or squeezes to exactly `width`. */
export interface TextMark {
  kind: "text";
  text: string;
  /** The left end, whichever way the script runs. */
  x: number;
  /** The baseline. */
  y: number;
  width: number;
  /** The height of the em square. */
  size: number;
  bold: boolean;
  color: string;
}

export interface ImageMark extends Box {
  kind: "image";
  photoId: string;
}

export interface GroupMark {
  kind: "group";
  marks: readonly Mark[];
  transform?: Matrix;
  /** SVG path data, in the same space as `marks`. */
  clip?: string;
  /** This very object is drawn many times, so a document should write it once. */
  repeated?: boolean;
}

/** The width of one unbroken run of text in ems: multiply by the type size. */
export type MeasureText = (text: string, bold: boolean) => number;
