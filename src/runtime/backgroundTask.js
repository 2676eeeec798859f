import { isRunningInExpoGo } from "expo";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { logError } from "@/utils/log";

import refreshInBackground from "./backgroundRefresh";

const TASK = "refresh-weather";
const INTERVAL_MINUTES = 60;

/** Must run as the bundle loads: the system can start the task with no screen. */
export default function setUpBackgroundTask() {
    defineTask(TASK, async () =>
        (await refreshInBackground())
            ? BackgroundTaskResult.Success
            : BackgroundTaskResult.Failed
    );
    if (isRunningInExpoGo()) return;
    // Runs are best effort, and the notices and widgets are right without them.
    registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch((error) =>
        logError("registering the background task", error)
    );
}
