export const barcodes = {
  names: {
    EAN13: "EAN-13",
    EAN8: "EAN-8",
    UPCA: "UPC-A",
    UPCE: "UPC-E",
    CODE128: "Code 128",
    CODE39: "Code 39",
    QR: "QR code",
  },
  characters: {
    visible: "“{{character}}”",
    space: "a space",
    tab: "a tab",
    lineBreak: "a line break",
    invisible: "the hidden character U+{{code}}",
  },
  faults: {
    empty: "The barcode has no value. Enter one.",
    exponent:
      "A spreadsheet shortened this code to {{value}} (an exponent), and digits may be lost. Format the column as text and export again.",
    notDigit: "{{name}} can’t hold {{character}}. Use digits only.",
    notCode39: "Code 39 can’t hold {{character}}. Use A–Z, 0–9, spaces and - . $ / + % only.",
    notCode128: "Code 128 can’t hold {{character}}. Remove it, or use a QR code.",
    lowerCase: "Code 39 has no lower-case letters. Use capitals, or Code 128.",
    brokenCharacter: "The value holds half of an emoji or another character. Type it again.",
    wrongLength: "{{name}} takes {{expected}} digits, and this has {{length}}. Check the number.",
    wrongFirstDigit: "UPC-E starts with 0 or 1. Check the number, or use EAN-8.",
    missingCheckDigit:
      "The check digit is missing. If the other digits are right, add {{digit}} at the end.",
    wrongCheckDigit:
      "The check digit should be {{digit}}. Correct the last digit, or check the others.",
    tooLong: "The value has {{length, number}} characters. Shorten it to {{max, number}} or fewer.",
    tooManyBytes_one:
      "The value is {{count}} byte too long for a QR code, where a character takes up to 4. Shorten it.",
    tooManyBytes_other:
      "The value is {{count, number}} bytes too long for a QR code, where a character takes up to 4. Shorten it.",
  },
} as const;
