export { default } from "@/components/Forecast/Forecast";
