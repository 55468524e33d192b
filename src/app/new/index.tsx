export { TemplateScreen as default } from "@/screens/new-project/template-screen";
