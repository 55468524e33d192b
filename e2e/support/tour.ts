import {
  backup,
  barcode,
  calibration,
  customLayout,
  element,
  listFill,
  numberingFill,
  photo,
  printer,
  project,
  text,
} from "../../test/builders";

const SHOP_LIST = [
  "Spring stock,,,",
  "Product,Price,EAN,Qty",
  "Linen tea towel,12.50,2001234567893,4",
  "Beeswax candle,8.00,2001234567890,2",
  "Stoneware mug,16.00,4006381333931,1.5",
  "Oak serving board,34.00,4006381333931,20",
  "4 records exported",
].join("\n");

function library() {
  const now = new Date().toISOString();
  const stock = [
    text("{Product}\n{Price}", [4, 3, 55, 14], { sizePt: 14 }),
    barcode("EAN13", "{EAN}", [10, 19, 44, 16]),
  ];
  const boxes = [
    element("photo", [4, 9, 20, 20], { photoId: "photo" }),
    text("Box {number}", [26, 9, 34, 20], { sizePt: 24, bold: true }),
  ];
  return {
    projects: [
      project({
        id: "stock",
        name: "Shop stock",
        layoutId: "a4-21",
        elements: stock,
        printerId: "printer",
        fill: listFill(
          [
            ["Product", "Price", "EAN", "Qty"],
            ["Tea", "3.20", "4006381333931", "1"],
          ],
          { qtyColumn: "Qty" },
        ),
      }),
      project({
        id: "boxes",
        name: "Moving boxes for the attic, the cellar and the garden shed",
        layout: customLayout(),
        elements: boxes,
        fill: numberingFill(12),
        printedAt: now,
      }),
      project({ id: "old", name: "Old jam", deletedAt: now }),
    ],
    photos: [photo()],
    layouts: [customLayout()],
    printers: [printer()],
    calibrations: [calibration()],
  };
}

/** Goes to every screen and sheet, and calls `look` with its name. */
export async function tour(app, look) {
  const visit = async (name, ...taps) => {
    await app.tap(...taps);
    await look(name);
  };

  await look("projects-empty");
  await app.tab("Printers");
  await look("printers-empty");
  await app.tab("Projects");
  await visit("templates", "New project");
  await visit("layout-choice", "Freezer");
  await visit("editor", /^A4 21/);
  await visit("editor-text", "Tomato soup");
  await visit("editor-date", "Done", "Date: Use by");
  await visit("editor-icon", "Done", "Snowflake");
  await visit("icons", "Change icon");
  await visit("editor-line", "Close", "Done", "Line");
  await visit("barcode-menu", "Done", "Add barcode");
  await app.tap(/^EAN-13/);
  await app.type({ Value: "400638133393" });
  await look("editor-barcode");
  await visit("fill-none", "Delete", "Data fill");
  await app.radio("List").click();
  await visit("typed-list", "Type or paste");
  await app.type({ List: "Lentil soup\nApple sauce" });
  await visit("add-columns", "Use this list", "Add columns to the label");
  await app.tap("Close");
  await app.radio("None").click();
  await visit("print-setup", "Back", "Print setup", "Fill the sheet");
  await app.tap("Back", "Back");

  await app.restore(library());
  await look("projects");
  await visit("project-menu", "Actions for Shop stock");
  await visit("rename", "Rename");
  await visit("numbering", "Close", /^Moving boxes/, "Data fill");
  await app.tap("Back", "Back", /^Shop stock/);
  await app.pickList(SHOP_LIST);
  await app.sees("Beeswax candle");
  await look("fill-list");
  await visit("header-and-footer", /^Header and footer/);
  await visit("rows", "Close", /^Choose rows/);
  await app.tap("Back", "Print setup");
  await app.checkbox(/^Cell 1,/).click();
  await look("print-list");
  await visit("share-image", "Share label image");
  await visit("print-options", "Close");
  await visit("problems", "Review");
  await visit("row", /^Row 4/);
  await visit("editor-list", "Done", "Back", "Back", "Back");
  await app.tap("Back");

  await app.tab("Layouts");
  await look("layouts");
  await app.search("avery 5160");
  await look("layout-search");
  await visit("layout-editor", "New layout");
  await app.tap("Back");
  await app.tab("Printers");
  await look("printers");
  await visit("printer", /^Office/);
  await visit("calibrate", "Measure again");
  await visit("trash", "Back", "Back", "Menu", "Trash");
  await visit("confirm", /^Delete forever/);
  await visit("backup", "Cancel", "Back", "Menu", "Backup & restore");
  await app.pick("Pick a backup file", backup({ projects: [project()] }), "backup.json");
  await app.sees("1 added");
  await look("restore-preview");
}
