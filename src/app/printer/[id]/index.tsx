export { PrinterScreen as default } from "@/screens/printers/printer-screen";
