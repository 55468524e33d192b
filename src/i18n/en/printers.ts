export const printers = {
  empty: "No printers yet",
  emptyHint:
    "You can print without one. If prints land off their labels, add your printer and calibrate it with a sheet of plain paper and a ruler.",
  add: "Add printer",
  namePlaceholder: "Office printer",
  next: "Continue",
  notCalibrated: "Not calibrated",
  calibratedFor: "Calibrated for {{papers}}",
  anyCustomPage: "Other page sizes",
  deleteTitle: "Delete {{name}}?",
  deleteBody: "Its calibrations go with it. Projects that use it then print with no correction.",
  uncalibratedHint: "Each page size has its own correction.",
  calibrate: "Calibrate a page size",
  measureAgain: "Measure again",
  figures: { scaleX: "Scale X", scaleY: "Scale Y", offsetXmm: "Offset X", offsetYmm: "Offset Y" },
  steps: {
    title: "Calibration",
    page: "1. Choose a page size",
    print: "2. Print the calibration page",
    measure: "3. Measure it",
    save: "4. Save",
    pageSize: "Page size",
    printHint: "Load plain paper.",
    printAction: "Print calibration page",
    picture:
      "A is the length of the horizontal ruler and B of the vertical one. C is from the paper's left edge to the centre of the cross, and D from its top edge.",
    check: "Check your measurement",
    nominal: "{{value}} on a true printer",
    waiting:
      "The correction shows here once all four are entered. It replaces any earlier one for this page, with its fine-tuning.",
    scaledTitle: "Was the page scaled?",
    saveAnyway: "Save anyway",
    scaled:
      "The print is more than 2% off size, which usually means 'Fit to page' is on. Check that scaling is 100% / actual size and print again. If it can't be changed, save this correction.",
    tooSmall:
      "This page is too small for the rulers. Save, then print the outlines test and fine-tune.",
  },
  fields: {
    rulerX: "A: horizontal ruler (mm)",
    rulerY: "B: vertical ruler (mm)",
    crossX: "C: cross from left (mm)",
    crossY: "D: cross from top (mm)",
  },
  page: {
    title: "Peelwell calibration",
    subject: "{{printer}}, {{paper}}",
    instructions:
      "Print at 100% / actual size. Then measure in millimetres:\nA  the horizontal ruler, from 0 to 150\nB  the vertical ruler, from 0 to 200\nC  from the paper's left edge to the centre of the cross\nD  from the paper's top edge to the centre of the cross",
  },
  fine: {
    fineXmm: "Fine-tune across",
    fineYmm: "Fine-tune down",
    none: "Not moved",
    moved: "Print moves {{length}} {{way}}",
    move: "Move the print {{length}} {{way}}",
    ways: { left: "left", right: "right", up: "up", down: "down" },
  },
  outlines: {
    title: "Outlines test",
    layout: "Layout to test",
    action: "Print outlines test",
    sheetHint: "Print on plain paper and hold it against a label sheet in front of a light.",
    singleHint: "The frame should be {{length}} from every edge of the label.",
  },
} as const;
