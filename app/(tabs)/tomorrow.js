export { default } from "@/components/Day/Tomorrow";
