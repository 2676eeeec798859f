export const TABS = [
    { name: "today", icon: "sun" },
    { name: "tomorrow", icon: "sunrise" },
    { name: "forecast", icon: "calendar" },
    { name: "settings", icon: "sliders" }
];

const STACKED_ON = { day: "forecast", premium: "settings" };

// "/" is always about to be a day.
const WEATHER_SCREENS = ["", "today", "tomorrow", "forecast", "day"];

/** A screen's name, from its path or its route's name: "day" for "/day/2026-04-13". */
export const screenOf = (path) => path.split("/").find(Boolean) ?? "";

export const isTab = (screen) => TABS.some(({ name }) => name === screen);

export const tabOf = (screen) =>
    TABS.find(({ name }) => name === screen || name === STACKED_ON[screen])?.name;

export const showsWeather = (screen) => WEATHER_SCREENS.includes(screen);
