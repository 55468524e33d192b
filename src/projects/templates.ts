import type { Region } from "@/base/region";
import { startingValue } from "@/design/new-elements";
import type { Design } from "@/design/schema";
import type { Layout } from "@/layouts/schema";
import { findStock } from "@/layouts/stock";
import { blankDesign } from "./project-layout";
import { arrangeBest, type Recipe } from "./template-layout";

export const TEMPLATE_IDS = [
  "pantry",
  "storage",
  "folder",
  "school",
  "returnAddress",
  "shipping",
  "price",
  "cable",
  "freezer",
] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** A template's words in the user's language. */
export interface TemplateWords {
  title: string;
  detail: string;
  from: string;
  to: string;
  useBy: string;
}

const SUGGESTED: Record<TemplateId, Record<Region["paper"], string>> = {
  pantry: { a4: "a4-21", letter: "letter-10" },
  storage: { a4: "a4-14", letter: "letter-10" },
  folder: { a4: "a4-14", letter: "letter-30" },
  school: { a4: "a4-65", letter: "letter-30" },
  returnAddress: { a4: "a4-21", letter: "letter-30" },
  shipping: { a4: "single-4x6", letter: "single-4x6" },
  price: { a4: "a4-21", letter: "letter-30" },
  cable: { a4: "a4-21", letter: "letter-30" },
  freezer: { a4: "a4-21", letter: "letter-30" },
};

export function suggestedLayout(template: TemplateId, { paper }: Region): Layout {
  return findStock(SUGGESTED[template][paper])!.layout;
}

export function templateDesign(
  template: TemplateId,
  layout: Layout,
  words: TemplateWords,
  region: Region,
): Design {
  return arrangeBest([createRecipes(words, region)[template]].flat(), blankDesign(layout));
}

function createRecipes(
  { title, detail, from, to, useBy }: TemplateWords,
  { dateFormat: format, paper }: Region,
): Record<TemplateId, Recipe | Recipe[]> {
  const heading = { kind: "text", text: title, size: 2, bold: true } as const;
  const note = { kind: "text", text: detail, size: 1 } as const;
  const today = { kind: "date", prefix: detail, offsetDays: 0, format, size: 1 } as const;
  const rule = { kind: "line" } as const;
  const address: Recipe = {
    ink: "black",
    align: "left",
    ems: 19,
    rows: [{ ...heading, size: 1.75 }],
  };
  const price: Recipe = { ink: "black", ems: 8, rows: [note, { ...heading, size: 2.2 }] };
  return {
    pantry: {
      ink: "orange",
      icon: "wheat",
      framed: true,
      ems: 9,
      rows: [
        { ...heading, size: 2.8 },
        { ...today, color: "grey" },
      ],
    },
    storage: {
      ink: "blue",
      icon: "package",
      ems: 14,
      rows: [heading, rule, { ...note, size: 1.1 }],
    },
    folder: { ink: "green", icon: "folder", ems: 13, rows: [heading, { ...note, color: "grey" }] },
    school: {
      ink: "purple",
      icon: "rocket",
      ems: 10.5,
      rows: [heading, { ...note, size: 1.4, color: "purple" }],
    },
    returnAddress: {
      ink: "blue",
      icon: "house",
      ems: 10.5,
      rows: [{ ...heading, size: 1.25 }, note],
    },
    shipping: [
      {
        ...address,
        rows: [
          { kind: "text", text: from, size: 0.8, bold: true },
          note,
          { ...rule, height: 2 },
          { kind: "text", text: to, size: 0.8, bold: true },
          ...address.rows,
          { ...rule, height: 2.5 },
        ],
        code: { symbology: "CODE128", value: "ORDER-1042", height: 7 },
      },
      address,
    ],
    price: ([paper === "letter" ? "UPCA" : "EAN13", "EAN8"] as const).map((symbology) => ({
      ...price,
      code: { symbology, value: startingValue(symbology), height: 3.6 },
    })),
    cable: {
      ink: "blue",
      icon: "plug",
      folded: true,
      ems: 7,
      rows: [heading, { ...note, size: 1.1 }],
    },
    freezer: {
      ink: "blue",
      icon: "snowflake",
      ems: 10.5,
      rows: [
        { ...heading, size: 1.6 },
        rule,
        today,
        { ...today, prefix: useBy, offsetDays: 90, bold: true, color: "blue" },
      ],
    },
  };
}
