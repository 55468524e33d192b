export { RowsScreen as default } from "@/screens/data-fill/rows-screen";
