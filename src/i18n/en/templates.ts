export const templates = {
  title: "New project",
  blank: "Blank",
  untitled: "Untitled label",
  words: { from: "FROM", to: "SHIP TO", useBy: "Use by" },
  pantry: { name: "Pantry jar", title: "Flour", detail: "Filled" },
  storage: {
    name: "Storage box",
    title: "Winter clothes",
    detail: "Coats, scarves and gloves\nAttic, shelf 2",
  },
  folder: { name: "File folder", title: "Tax records", detail: "Receipts and statements" },
  school: { name: "School name", title: "Sam Reed", detail: "Class 3B" },
  returnAddress: {
    name: "Return address",
    title: "The Reed family",
    detail: "14 Orchard Lane\nMillbrook, NY 12545",
  },
  shipping: {
    name: "4×6 shipping",
    title: "Robin Hale\n82 Harbor Road\nPortland, ME 04101",
    detail: "Orchard Goods\n14 Orchard Lane\nMillbrook, NY 12545",
  },
  price: { name: "Price tag", title: "12.50", detail: "Linen tea towel" },
  cable: { name: "Cable tag", title: "Router", detail: "12 V power" },
  freezer: { name: "Freezer", title: "Tomato soup", detail: "Frozen" },
} as const;
