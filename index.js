import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import App from "@/components/App/App";
import { loadFonts } from "@/hooks/useAppFonts";
import setUpBackgroundTask from "@/runtime/backgroundTask";
import { whenLoaded } from "@/runtime/store";
import registerWidgets from "@/runtime/widgets/registerWidgets";

setUpBackgroundTask();
registerWidgets();

// Fonts and storage are read while React starts.
loadFonts();
whenLoaded();
registerRootComponent(App);
