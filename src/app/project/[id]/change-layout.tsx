export { ChangeLayoutScreen as default } from "@/screens/project/change-layout-screen";
