/** Only Android calls back into the app to draw a widget. */
export default function registerWidgets() {}
