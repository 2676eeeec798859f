export { default } from "@/components/App/Root";
export { default as ErrorBoundary } from "@/components/App/Crash";
