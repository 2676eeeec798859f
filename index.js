import "expo-router/entry";

import setUpBackgroundTask from "@/runtime/backgroundTask";
import { whenLoaded } from "@/runtime/store";
import registerWidgets from "@/runtime/widgets/registerWidgets";

setUpBackgroundTask();
registerWidgets();

// Storage is read while the router starts.
whenLoaded();
