export { ProblemsScreen as default } from "@/screens/print-setup/problems-screen";
