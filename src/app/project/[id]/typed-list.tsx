export { TypedListScreen as default } from "@/screens/data-fill/typed-list-screen";
