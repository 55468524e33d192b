import apple from "@lucide/icons/icons/apple";
import arrowUpFromLine from "@lucide/icons/icons/arrow-up-from-line";
import baby from "@lucide/icons/icons/baby";
import backpack from "@lucide/icons/icons/backpack";
import bath from "@lucide/icons/icons/bath";
import bedDouble from "@lucide/icons/icons/bed-double";
import beef from "@lucide/icons/icons/beef";
import bookOpen from "@lucide/icons/icons/book-open";
import carrot from "@lucide/icons/icons/carrot";
import coffee from "@lucide/icons/icons/coffee";
import cookie from "@lucide/icons/icons/cookie";
import egg from "@lucide/icons/icons/egg";
import fileText from "@lucide/icons/icons/file-text";
import fish from "@lucide/icons/icons/fish";
import folder from "@lucide/icons/icons/folder";
import gift from "@lucide/icons/icons/gift";
import heart from "@lucide/icons/icons/heart";
import house from "@lucide/icons/icons/house";
import laptop from "@lucide/icons/icons/laptop";
import leaf from "@lucide/icons/icons/leaf";
import lightbulb from "@lucide/icons/icons/lightbulb";
import mail from "@lucide/icons/icons/mail";
import milk from "@lucide/icons/icons/milk";
import parcel from "@lucide/icons/icons/package";
import palette from "@lucide/icons/icons/palette";
import paperclip from "@lucide/icons/icons/paperclip";
import pawPrint from "@lucide/icons/icons/paw-print";
import phone from "@lucide/icons/icons/phone";
import pill from "@lucide/icons/icons/pill";
import plug from "@lucide/icons/icons/plug";
import puzzle from "@lucide/icons/icons/puzzle";
import recycle from "@lucide/icons/icons/recycle";
import rocket from "@lucide/icons/icons/rocket";
import shirt from "@lucide/icons/icons/shirt";
import snowflake from "@lucide/icons/icons/snowflake";
import soup from "@lucide/icons/icons/soup";
import star from "@lucide/icons/icons/star";
import warning from "@lucide/icons/icons/triangle-exclamation-point";
import truck from "@lucide/icons/icons/truck";
import umbrella from "@lucide/icons/icons/umbrella";
import volleyball from "@lucide/icons/icons/volleyball";
import wheat from "@lucide/icons/icons/wheat";
import wine from "@lucide/icons/icons/wine";
import wrench from "@lucide/icons/icons/wrench";

export const ICON_GROUPS = ["kitchen", "home", "office", "shipping", "kids", "other"] as const;

/** Keys are stored in projects, so they never change. */
export const ICONS = [
  { key: "snowflake", group: "kitchen", drawing: snowflake },
  { key: "wheat", group: "kitchen", drawing: wheat },
  { key: "coffee", group: "kitchen", drawing: coffee },
  { key: "milk", group: "kitchen", drawing: milk },
  { key: "carrot", group: "kitchen", drawing: carrot },
  { key: "apple", group: "kitchen", drawing: apple },
  { key: "beef", group: "kitchen", drawing: beef },
  { key: "fish", group: "kitchen", drawing: fish },
  { key: "egg", group: "kitchen", drawing: egg },
  { key: "cookie", group: "kitchen", drawing: cookie },
  { key: "soup", group: "kitchen", drawing: soup },
  { key: "leaf", group: "kitchen", drawing: leaf },
  { key: "house", group: "home", drawing: house },
  { key: "shirt", group: "home", drawing: shirt },
  { key: "lightbulb", group: "home", drawing: lightbulb },
  { key: "wrench", group: "home", drawing: wrench },
  { key: "bed-double", group: "home", drawing: bedDouble },
  { key: "bath", group: "home", drawing: bath },
  { key: "pill", group: "home", drawing: pill },
  { key: "plug", group: "home", drawing: plug },
  { key: "folder", group: "office", drawing: folder },
  { key: "file-text", group: "office", drawing: fileText },
  { key: "mail", group: "office", drawing: mail },
  { key: "phone", group: "office", drawing: phone },
  { key: "paperclip", group: "office", drawing: paperclip },
  { key: "laptop", group: "office", drawing: laptop },
  { key: "book-open", group: "office", drawing: bookOpen },
  { key: "package", group: "shipping", drawing: parcel },
  { key: "truck", group: "shipping", drawing: truck },
  { key: "wine", group: "shipping", drawing: wine },
  { key: "umbrella", group: "shipping", drawing: umbrella },
  { key: "arrow-up-from-line", group: "shipping", drawing: arrowUpFromLine },
  { key: "recycle", group: "shipping", drawing: recycle },
  { key: "warning", group: "shipping", drawing: warning },
  { key: "backpack", group: "kids", drawing: backpack },
  { key: "baby", group: "kids", drawing: baby },
  { key: "rocket", group: "kids", drawing: rocket },
  { key: "puzzle", group: "kids", drawing: puzzle },
  { key: "palette", group: "kids", drawing: palette },
  { key: "volleyball", group: "kids", drawing: volleyball },
  { key: "paw-print", group: "other", drawing: pawPrint },
  { key: "heart", group: "other", drawing: heart },
  { key: "star", group: "other", drawing: star },
  { key: "gift", group: "other", drawing: gift },
] as const;

export type IconGroup = (typeof ICON_GROUPS)[number];
export type LabelIcon = (typeof ICONS)[number];

export function findIcon(key: string): LabelIcon | undefined {
  return ICONS.find((icon) => icon.key === key);
}
