export { default } from "@/components/Onboarding/Onboarding";
