import { isRunningInExpoGo } from "expo";

const handleWidgetTask = async (task) => {
    const { default: drawFromStore } = await import("./drawFromStore");
    await drawFromStore(task);
};

export default function registerWidgets() {
    if (isRunningInExpoGo()) return;
    // Not `import()`: Android starts the task as soon as the entry file has run.
    require("react-native-android-widget").registerWidgetTaskHandler(handleWidgetTask);
}
