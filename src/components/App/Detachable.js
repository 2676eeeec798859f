// On phones, the navigators themselves take a screen that is not in front out of the window.
export { Fragment as default } from "react";
