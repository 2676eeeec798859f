import "expo-router/entry";

import registerWidgets from "@/glance/surfaces/registerWidgets";
import setUpBackgroundTask from "@/state/backgroundTask";
import { whenLoaded } from "@/state/store";

setUpBackgroundTask();
registerWidgets();

// Storage is read while the router starts.
whenLoaded();
