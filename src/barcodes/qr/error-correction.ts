/** Reed-Solomon coding over GF(256). */
import type { Format } from "./versions";

const FIELD_POLYNOMIAL = 0x11d;

const tables = new Map<number, Int32Array>();

/** Splits the data into blocks, adds each block's check codewords, and interleaves them all. */
export function withErrorCorrection(data: Uint8Array, format: Format): Uint8Array {
  const { dataCodewords, blocks, checksPerBlock } = format;
  const shortLength = Math.floor(dataCodewords / blocks);
  const shortBlocks = blocks - (dataCodewords % blocks);
  const codewords = new Uint8Array(dataCodewords + blocks * checksPerBlock);
  for (let block = 0, next = 0; block < blocks; block++) {
    const start = next;
    for (let i = 0; i < shortLength; i++) codewords[i * blocks + block] = data[next++]!;
    if (block >= shortBlocks) codewords[shortLength * blocks + block - shortBlocks] = data[next++]!;
    const checks = remainderOf(data, start, next, checksPerBlock);
    for (let i = 0; i < checksPerBlock; i++) {
      codewords[dataCodewords + i * blocks + block] = checks[i >> 2]! >> (8 * (i & 3));
    }
  }
  return codewords;
}

/** Long division by the generator, four terms to a word, with the highest in the lowest byte. */
function remainderOf(data: Uint8Array, start: number, end: number, degree: number): Int32Array {
  const multiples = generatorMultiples(degree);
  const words = Math.ceil(degree / 4);
  // The spare word stays zero, and is what the last shifts in from.
  const remainder = new Int32Array(words + 1);
  for (let i = start; i < end; i++) {
    let word = remainder[0]!;
    const row = ((word ^ data[i]!) & 0xff) * words;
    for (let w = 0; w < words; w++) {
      const following = remainder[w + 1]!;
      remainder[w] = ((word >>> 8) | (following << 24)) ^ multiples[row + w]!;
      word = following;
    }
  }
  return remainder;
}

/** The generator times each of the 256 bytes, packed as a remainder is. */
function generatorMultiples(degree: number): Int32Array {
  const known = tables.get(degree);
  if (known) return known;
  const words = Math.ceil(degree / 4);
  const table = new Int32Array(256 * words);
  let terms = generator(degree);
  for (let bit = 1; bit < 256; bit *= 2) {
    const row = bit * words;
    for (let i = 0; i < degree; i++) table[row + (i >> 2)]! |= terms[i]! << (8 * (i & 3));
    // Multiplication distributes, so the rows up to the next bit are sums of rows already made.
    for (let i = words; i < row; i++) table[row + i] = table[row + (i % words)]! ^ table[i]!;
    terms = terms.map((term) => timesPowerOfTwo(term, 1));
  }
  tables.set(degree, table);
  return table;
}

/** The product of (x + 2ⁿ) for each n below `degree`, without its leading 1. */
function generator(degree: number): Uint8Array {
  const terms = new Uint8Array(degree + 1);
  terms[0] = 1;
  for (let n = 0; n < degree; n++) {
    for (let i = n + 1; i > 0; i--) terms[i]! ^= timesPowerOfTwo(terms[i - 1]!, n);
  }
  return terms.subarray(1);
}

function timesPowerOfTwo(value: number, power: number): number {
  let product = value;
  for (let i = 0; i < power; i++) product = (product << 1) ^ ((product >> 7) * FIELD_POLYNOMIAL);
  return product;
}
