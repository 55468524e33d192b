export { LayoutEditorScreen as default } from "@/screens/layout-editor/layout-editor-screen";
