export const printing = {
  title: "Print setup",
  print: "Print",
  sharePdf: "Share PDF",
  shareImage: "Share label image",
  preparing: "Making the PDF",
  checking: "Checking every label",
  checkStopped: "The check was stopped. It must finish before printing.",
  checkAgain: "Check again",
  labels_one: "{{count, number}} label",
  labels_other: "{{count, number}} labels",
  pages_one: "{{count, number}} page",
  pages_other: "{{count, number}} pages",
  summary: "{{labels}} on {{pages}}",
  pageOf: "Page {{page, number}} of {{total, number}}",
  previousPage: "Previous page",
  nextPage: "Next page",
  tapHint: "Tap the labels that are already gone from your sheet.",
  cell: {
    used: "Cell {{cell}}, used",
    empty: "Cell {{cell}}, empty",
    filled: "Cell {{cell}}, label {{label}}",
  },
  sections: { sheet: "Layout", printer: "Calibration", more: "More ways to print" },
  skipFirst: "Skip first",
  newSheet: "Use a new sheet",
  stillSkipped_one: "{{count}} label is still skipped, as in your last print.",
  stillSkipped_other: "{{count}} labels are still skipped, as in your last print.",
  startOnNewSheet: "Start on a new sheet",
  leftover: {
    title_one: "{{count}} label is left on your last sheet",
    title_other: "{{count}} labels are left on your last sheet",
    action: "Continue on that sheet",
  },
  feed: "Edge that feeds first",
  feeds: { wide: "Wide edge", narrow: "Narrow edge" },
  cutLines: "Cut lines",
  cutLinesHint: "Outline each label, for plain paper",
  printer: "Printer",
  noPrinter: "None: no correction",
  choosePrinterHint: "Choose your printer to use its calibration.",
  calibrated: "Calibrated for {{paper}}",
  notCalibrated: "Not calibrated for {{paper}}",
  addPrinterHint: "If prints land off the labels, calibrate once",
  range: {
    label: "What to print",
    kinds: { all: "All", pages: "Pages", labels: "Labels" },
    empty: "No label is in that range. Make From no higher than To.",
    from: "From",
    to: "To",
    hints: {
      pages: "These pages come out just as in the whole job.",
      labels: "These labels start at the first free cell of the sheet.",
    },
  },
  paperAdvice: "Choose {{paper}} paper and 100% / actual size.",
  image: {
    which: "Label number",
    making: "Making the image",
    size: "{{width}} × {{height}} px, {{dpi}} dpi",
    share: "Share image",
    preview: "The label",
  },
  mark: {
    title: "Mark as printed?",
    body: "Do this once the labels have come out. The project gets a Printed badge, and a partly used sheet is remembered.",
    confirm: "Mark as printed",
    decline: "Not now",
  },
  failures: {
    title: "That didn't work",
    "timed-out": "The PDF took too long to make. Print a range of pages at a time.",
    photo: "A photo on the label can't be read. Delete it in the Editor and add it again.",
    other: "Nothing was changed. Try again, or print a range of pages. ({{cause}})",
  },
  blockers: {
    "too-many": "That makes {{total, number}} labels. One print holds at most {{max, number}}.",
    "far-too-many": "That makes far more than the {{max, number}} labels that one print holds.",
    "no-list": "There is no list yet. Pick or type one in Data fill.",
    "no-labels": "There are no labels to print.",
  },
  check: {
    title: "Problems",
    none: "No problems left",
    counts: {
      error_one: "{{count, number}} row is left out",
      error_other: "{{count, number}} rows are left out",
      warning_one: "{{count, number}} warning",
      warning_other: "{{count, number}} warnings",
      note_one: "{{count, number}} row makes no label",
      note_other: "{{count, number}} rows make no label",
    },
    review: "Review",
    everyLabel: "Every label",
    number: "Label {{row}}",
    at: "{{where}}: {{message}}",
    severities: { error: "Left out", warning: "Prints", note: "No label" },
  },
  findings: {
    overflow:
      "The text doesn't fit at {{size}} pt and prints cut off. Shorten it, enlarge its box or lower its minimum size.",
    "thin-bars":
      "The bars are too thin for many scanners. Make the barcode at least {{width}} wide.",
    "thin-squares":
      "The squares are too small for many scanners. Make the code at least {{width}} wide and tall.",
    "unfilled-barcode":
      "Nothing fills {{name}} in the barcode. Choose a column or numbering in Data fill.",
    "unknown-ink":
      "'{{value}}' is not an ink, so the text's own ink is used. Use black, grey, red, orange, green, blue or purple.",
    "covered-barcode":
      "An element lies over a barcode, which may stop it scanning. Move one of them.",
    "hidden-by-barcode": "A barcode hides part of a text or an icon. Move one of them.",
    "spreadsheet-error":
      "'{{value}}' looks like a spreadsheet's error or a number that it shortened, and prints as it is.",
    "empty-text": "Every column in one of the texts is empty, so that text prints blank.",
    "empty-design": "The label is blank. Add a text or another element in the Editor.",
    "unused-number":
      "The label has no {number}, so all labels are the same. Add it in the Editor, or choose None in Data fill.",
    "large-quantity": "This row alone asks for {{quantity, number}} labels. Check its quantity.",
    "off-label": "An element runs off the label and prints cut off. Move it or make it smaller.",
    "missing-picture": "A picture is missing and prints blank. Delete it and add it again.",
    "unmapped-placeholder":
      "Nothing fills {{name}}, so it prints as typed. Check its spelling, or choose its column in Data fill.",
    "missing-column": {
      quantity:
        "The quantity column '{{name}}' is not in this list, so every row gets the same number of copies.",
      ink: "The ink column '{{name}}' is not in this list, so the text's own ink is used.",
    },
    "bad-quantity": {
      empty: "The quantity is empty. Enter a whole number, or 0 to skip the row.",
      negative: "The quantity {{value}} is negative. Enter a whole number, or 0 to skip the row.",
      fractional: "The quantity {{value}} is not a whole number.",
      ambiguous:
        "The quantity {{value}} is ambiguous: its separator could mark thousands or decimals. Write it without one.",
      "not-a-number": "The quantity '{{value}}' is not a whole number. Write it in digits alone.",
    },
    "set-aside": {
      title: "'{{text}}' is above the header and is set aside as a title.",
      footer: "'{{text}}' is below the data and is set aside as a footer.",
      header: "This row repeats the header and is set aside.",
    },
    "extra-cells":
      "The row has more cells than the header ('{{text}}'), so its columns may have shifted. Put quotation marks around a value that holds the delimiter.",
    unreadable: "The row has unreadable characters. Save the file as CSV UTF-8 and pick it again.",
    "unused-data":
      "The label uses no column of the list, so all labels are the same. Add columns in Data fill.",
    "empty-row": "Every column that the label uses is empty.",
  },
} as const;
