export { LayoutsScreen as default } from "@/screens/layouts/layouts-screen";
