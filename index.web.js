import "expo-router/entry";

import { whenLoaded } from "@/runtime/store";

// Storage is read while the router starts.
whenLoaded();
