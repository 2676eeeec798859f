import { Platform } from "react-native";

export const colors = {
    text: "#ffffff",
    muted: "#e4eaf3",
    dimmed: "#c3ccdb",
    idle: "#aab4c5",
    ink: "#16233c",
    night: "#101a2e",
    glass: "rgba(8, 16, 36, 0.34)",
    raised: "rgba(255, 255, 255, 0.12)",
    season: "rgba(255, 209, 102, 0.14)",
    sheet: "#1b2a48",
    veil: "rgba(6, 12, 28, 0.6)",
    track: "rgba(255, 255, 255, 0.2)",
    outline: "rgba(255, 255, 255, 0.55)",
    sun: "#ffd166",
    wet: "#b8e3ff",
    cold: "#8fd3f4",
    mild: "#b8e6b0",
    hot: "#ff9d6e",
    danger: "#ffc9c0"
};

export const uvColors = {
    low: "#a5dd8f",
    moderate: "#ffe27a",
    high: "#ffb066",
    veryHigh: "#ff9488",
    extreme: "#d9b3ff",
    unknown: "#dfe5ee"
};

// Roboto has no Korean, Japanese or Chinese. Phones fall back by themselves.
const face = (name) => (Platform.OS === "web" ? `${name}, sans-serif` : name);

export const fonts = {
    light: face("Roboto-Light"),
    regular: face("Roboto-Regular"),
    medium: face("Roboto-Medium")
};

export const sizes = { touch: 44, gutter: 16, gap: 8, radius: 18, column: 480 };

/** Phones scale points by the user's text size; browsers do so only for rem. */
export const textSize = (points) =>
    Platform.OS === "web" ? `${points / 16}rem` : points;
