export const TABS = [
    { name: "today", icon: "sun" },
    { name: "tomorrow", icon: "sunrise" },
    { name: "forecast", icon: "calendar" },
    { name: "settings", icon: "sliders" }
];

/** The tab that a screen belongs to, or undefined for those that stand alone. */
export const tabOf = (screen) =>
    screen === "day" ? "forecast" : TABS.find(({ name }) => name === screen)?.name;
