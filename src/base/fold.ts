/** Text as searches compare it: without case, accents or outer spaces. */
export function fold(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[łøđıß]/g, (letter) => UNDECOMPOSED[letter] ?? letter)
    .trim();
}

// Letters that people type without their mark, but that Unicode does not split into two.
const UNDECOMPOSED: Record<string, string> = { ł: "l", ø: "o", đ: "d", ı: "i", ß: "ss" };
