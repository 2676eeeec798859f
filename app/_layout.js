export { default } from "@/components/App/Root";
export { default as ErrorBoundary } from "@/components/App/Crash";

// A screen that is opened by its address has the tabs under it, as it has when tapped.
export const unstable_settings = { anchor: "(tabs)" };
