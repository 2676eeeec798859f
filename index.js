import "expo-router/entry";

import { loadFonts } from "@/hooks/useAppFonts";
import setUpBackgroundTask from "@/runtime/backgroundTask";
import { whenLoaded } from "@/runtime/store";
import registerWidgets from "@/runtime/widgets/registerWidgets";

setUpBackgroundTask();
registerWidgets();

// Fonts and storage are read while the router starts.
loadFonts();
whenLoaded();
