export { ProjectStack as default } from "@/screens/project/project-stack";
