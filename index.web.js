import "expo-router/entry";

import { loadFonts } from "@/hooks/useAppFonts";
import { whenLoaded } from "@/runtime/store";

// Fonts and storage are read while the router starts.
loadFonts();
whenLoaded();
