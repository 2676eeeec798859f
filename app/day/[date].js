export { default } from "@/components/Day/DayDetail";
