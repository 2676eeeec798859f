import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import App from "@/components/App/App";
import { loadFonts } from "@/hooks/useAppFonts";
import { whenLoaded } from "@/runtime/store";

// Fonts and storage are read while React starts.
loadFonts();
whenLoaded();
registerRootComponent(App);
