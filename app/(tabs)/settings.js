export { default } from "@/components/Settings/Settings";
