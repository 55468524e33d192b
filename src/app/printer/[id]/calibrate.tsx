export { CalibrateScreen as default } from "@/screens/printers/calibrate-screen";
