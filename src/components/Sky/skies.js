/**
 * Three colours from top to foot, and perhaps a glow. Each is dark enough
 * for muted text to keep 4.5:1, in the glow too.
 */
export const SKIES = {
    clear: {
        stops: ["#12489a", "#1c56a0", "#3f4a70"],
        glow: { color: "#ffd682", opacity: 0.22 }
    },
    cloudy: {
        stops: ["#35506f", "#446080", "#2c3548"],
        glow: { color: "#dce6f2", opacity: 0.14 }
    },
    rain: { stops: ["#33455c", "#3a5065", "#243242"] },
    thunder: {
        stops: ["#292c48", "#3d3f60", "#1a1c30"],
        glow: { color: "#d9c8ff", opacity: 0.2 }
    },
    snow: {
        stops: ["#36537a", "#4a6488", "#2b3a56"],
        glow: { color: "#ffffff", opacity: 0.1 }
    },
    night: {
        stops: ["#111b40", "#232f63", "#1d1c38"],
        glow: { color: "#c8d4ff", opacity: 0.18 }
    },
    cloudyNight: {
        stops: ["#1a2336", "#29354b", "#161c2b"],
        glow: { color: "#becddc", opacity: 0.1 }
    },
    dusk: { stops: ["#1e2a5e", "#42366f", "#55365a"] },
    plain: { stops: ["#1a3563", "#223c69", "#1b2745"] }
};

const BY_DAY = {
    clear: "clear",
    partlyCloudy: "clear",
    rain: "rain",
    mix: "rain",
    thunder: "thunder",
    snow: "snow"
};
const BY_NIGHT = { clear: "night", partlyCloudy: "night", thunder: "thunder" };

export const skyName = ({ condition, isDay }) =>
    isDay ? (BY_DAY[condition] ?? "cloudy") : (BY_NIGHT[condition] ?? "cloudyNight");
