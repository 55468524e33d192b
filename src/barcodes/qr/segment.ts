/** Turns text into the data codewords of a QR code. */
import type { Format } from "./versions";

// Hermes has it, but its type comes only with the DOM's.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Each mode reads a few characters at a time as one number, and writes that number. */
interface Mode {
  indicator: number;
  /** The width of the character count in versions 1 to 9, 10 to 26, and 27 to 40. */
  countBits: readonly [number, number, number];
  radix: number;
  groupLength: number;
  groupBits: number;
}

export interface Segment {
  mode: Mode;
  /** The characters, as digits in the mode's radix. */
  units: Uint8Array;
  /** Scanners guess at the encoding of bytes beyond ASCII unless the code declares it. */
  declaresUtf8: boolean;
}

const NUMERIC: Mode = {
  indicator: 1,
  countBits: [10, 12, 14],
  radix: 10,
  groupLength: 3,
  groupBits: 10,
};
const ALPHANUMERIC: Mode = {
  indicator: 2,
  countBits: [9, 11, 13],
  radix: 45,
  groupLength: 2,
  groupBits: 11,
};
const BYTE: Mode = {
  indicator: 4,
  countBits: [8, 16, 16],
  radix: 256,
  groupLength: 1,
  groupBits: 8,
};

const ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:";
const INDICATOR_BITS = 4;
const TERMINATOR_BITS = 4;

/** The ECI mode indicator, 7, and the assignment number of UTF-8, 26. */
const UTF8_HEADER = (7 << 8) | 26;
const UTF8_HEADER_BITS = 12;

const utf8 = new TextEncoder();

/** The text in the densest mode that holds all of it. */
export function segmentOf(text: string): Segment {
  const units = utf8.encode(text);
  if (/[^0-9A-Z $%*+./:-]/.test(text)) {
    return { mode: BYTE, units, declaresUtf8: units.length > text.length };
  }
  for (let i = 0; i < text.length; i++) units[i] = ALPHABET.indexOf(text.charAt(i));
  return { mode: /\D/.test(text) ? ALPHANUMERIC : NUMERIC, units, declaresUtf8: false };
}

export function bitLength({ mode, units, declaresUtf8 }: Segment, version: number): number {
  const header = (declaresUtf8 ? UTF8_HEADER_BITS : 0) + INDICATOR_BITS + countBits(mode, version);
  return header + bitsFor(mode, units.length);
}

function countBits(mode: Mode, version: number): number {
  if (version < 10) return mode.countBits[0];
  return mode.countBits[version < 27 ? 1 : 2];
}

function bitsFor(mode: Mode, characters: number): number {
  return Math.ceil((characters * mode.groupBits) / mode.groupLength);
}

/** The segment's bits, padded to fill the format. */
export function dataCodewords(segment: Segment, format: Format): Uint8Array {
  const { mode, units, declaresUtf8 } = segment;
  const { radix, groupLength, groupBits } = mode;
  const { length } = units;
  const codewords = new Uint8Array(format.dataCodewords);
  let written = 0;
  let pending = 0;
  let pendingBits = 0;

  function write(value: number, bits: number): void {
    pending = (pending << bits) | value;
    pendingBits += bits;
    while (pendingBits >= 8) {
      pendingBits -= 8;
      codewords[written++] = pending >> pendingBits;
    }
  }

  if (declaresUtf8) write(UTF8_HEADER, UTF8_HEADER_BITS);
  write(mode.indicator, INDICATOR_BITS);
  write(length, countBits(mode, format.version));
  let group = 0;
  for (let i = 0; i < length; i++) {
    group = group * radix + units[i]!;
    if ((i + 1) % groupLength === 0) {
      write(group, groupBits);
      group = 0;
    }
  }
  write(group, bitsFor(mode, length % groupLength));
  write(0, Math.min(TERMINATOR_BITS, (format.dataCodewords - written) * 8 - pendingBits));
  write(0, (8 - pendingBits) % 8);
  for (let i = written; i < format.dataCodewords; i++) {
    codewords[i] = (i - written) % 2 ? 0x11 : 0xec;
  }
  return codewords;
}
