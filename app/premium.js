export { default } from "@/components/Premium/Premium";
