import { expect, test } from "vitest";
import { createPace } from "@/base/pace";
import { pickedFile } from "../../test/builders";
import { mappedIndex } from "./columns";
import { chooseListToKeep, listText } from "./list-edits";
import { readListFile } from "./read-list";
import { withChoice } from "./row-choice";
import { readTypedList, startsWithHeader } from "./typed-list";

const createContext = (previous = null) => ({
  previous,
  placeholders: ["Kind"],
  pace: createPace(),
});

test("a comma is part of a name", async () => {
  const list = await readTypedList("Lee, Bo\nHale, Al", false, createContext());
  expect(list.rows).toEqual([["Lee, Bo"], ["Hale, Al"]]);
});

test("the only column fills the only placeholder", async () => {
  expect(mappedIndex(await readTypedList("Ada\nBo", false, createContext()), "Kind")).toBe(0);
});

test("a typed list's mapping does not override a later file's column of the same name", async () => {
  const typed = await readTypedList("Ada\nBo", false, createContext());
  const list = await readListFile(pickedFile(",Kind\n1,Ada\n2,Bo"), createContext(typed));
  expect(mappedIndex(list, "Kind")).toBe(1);
});

test("pasted CSV with a header is split at its commas", async () => {
  const list = await readTypedList("Name,City\nAda,Bath", true, createContext());
  expect(list.rows).toEqual([["Ada", "Bath"]]);
});

test("names typed over pasted CSV are not split at commas", async () => {
  const pasted = await readTypedList("Name,City\nAda,Bath", true, createContext());
  const list = await readTypedList("Lee, Bo", false, createContext(pasted));
  expect(list.rows).toEqual([["Lee, Bo"]]);
});

test("the text is returned unchanged for editing", async () => {
  const list = await readTypedList("Lee, Bo\nHale, Al", false, createContext());
  expect(listText(list)).toBe("Lee, Bo\nHale, Al");
});

test("a replaced typed list stays on offer after a second file is picked", async () => {
  const typed = await readTypedList("Ada", false, createContext());
  const firstFile = await readListFile(pickedFile("Kind\nBo", "1.csv"), createContext());
  const secondFile = await readListFile(pickedFile("Kind\nCy", "2.csv"), createContext());
  expect(chooseListToKeep(firstFile, secondFile, typed)).toBe(typed);
});

test("a deselected name stays deselected when the list is edited", async () => {
  const original = withChoice(await readTypedList("Ada\nBo", false, createContext()), [2], false);
  const edited = await readTypedList("Ed\nAda\nBo", false, createContext(original));
  expect(edited.unchosen).toEqual([[3, 3]]);
});

test.each([
  ["Ada\nBo", false],
  ["Kind\nAda", true],
  ["Name\tClass\nAda\t3B", true],
  ["Name,City\nAda,Bath", true],
  ["Artikel\tMenge\nTee\t2", true],
  ["Vincent\tPrice\nBo\tNg", false],
  ["Ada\tQuill\nBo\tNg", false],
  ["Ada\t12 High Street\nBo\t4 Quay", false],
  ["Ada\tada@mail.example\nBo\tbo@mail.example", false],
  ["Ada\tKansas City\nBo\tBath", false],
])("%j starts with a header: %s", (text, expected) => {
  expect(startsWithHeader(text, ["kind"])).toBe(expected);
});
