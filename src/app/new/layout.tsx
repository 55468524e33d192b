export { FirstLayoutScreen as default } from "@/screens/new-project/first-layout-screen";
