export { default } from "@/components/App/TabNavigator";
