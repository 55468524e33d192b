export { DataFillScreen as default } from "@/screens/data-fill/data-fill-screen";
