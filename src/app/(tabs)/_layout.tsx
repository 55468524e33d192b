export { HomeTabs as default } from "@/screens/shell/home-tabs";
