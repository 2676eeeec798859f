export { default } from "@/components/Day/Today";
