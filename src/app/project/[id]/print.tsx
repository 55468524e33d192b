export { PrintSetupScreen as default } from "@/screens/print-setup/print-setup-screen";
