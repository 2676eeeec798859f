export { default } from "@/components/App/NotFound";
