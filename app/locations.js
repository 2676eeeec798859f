export { default } from "@/components/Locations/Locations";
