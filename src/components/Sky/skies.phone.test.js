import { processColor } from "react-native";

import { colors, uvColors } from "@/utils/theme";

import { SKIES } from "./skies";

// Tools cannot judge text over a gradient, so WCAG's formula is applied to its colours.

const channels = (color) => {
    const argb = processColor(color);
    return [16, 8, 0, 24].map((shift) => ((argb >>> shift) & 255) / 255);
};

const over = (ground, color, opacity = channels(color)[3]) =>
    ground.map((value, index) => value + (channels(color)[index] - value) * opacity);

const luminance = (rgb) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const value = rgb[index];
        const linear =
            value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
        return sum + weight * linear;
    }, 0);

const contrast = (text, ground) => {
    const [dark, light] = [channels(text), ground].map(luminance).sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05);
};

const weakest = (texts, grounds) =>
    Math.min(...texts.flatMap((text) => grounds.map((ground) => contrast(text, ground))));

describe.each(Object.entries(SKIES))("the %s sky", (_, { stops, glow }) => {
    const grounds = stops.map(channels);
    // The glow is at its brightest about a third of the way to the middle colour.
    if (glow)
        grounds.push(over(over(grounds[0], stops[1], 1 / 3), glow.color, glow.opacity));

    test("keeps 4.5:1 for the text that stands on it", () => {
        expect(weakest([colors.text, colors.muted], grounds)).toBeGreaterThanOrEqual(4.5);
    });

    test("keeps 4.5:1 for every colour of text on glass", () => {
        const texts = ["muted", "dimmed", "sun", "wet", "danger"].map(
            (name) => colors[name]
        );
        const glass = grounds.map((ground) => over(ground, colors.glass));
        expect(weakest(texts, glass)).toBeGreaterThanOrEqual(4.5);
    });

    test("keeps 4.5:1 on a season's banner, on a chip and in the place bar", () => {
        const tinted = (tint) =>
            grounds.map((ground) => over(over(ground, colors.glass), tint));
        expect(weakest([colors.muted], tinted(colors.season))).toBeGreaterThanOrEqual(
            4.5
        );
        expect(weakest([colors.text], tinted(colors.raised))).toBeGreaterThanOrEqual(4.5);
        expect(contrast(colors.sun, grounds[0])).toBeGreaterThanOrEqual(4.5);
    });
});

test("errors, the tab bar and the UV badges keep 4.5:1", () => {
    const pairs = [
        [[colors.danger], [...SKIES.plain.stops, ...SKIES.clear.stops]],
        [[colors.idle, colors.muted, colors.sun], [colors.night]],
        [[colors.ink], Object.values(uvColors)]
    ];
    for (const [texts, grounds] of pairs) {
        expect(weakest(texts, grounds.map(channels))).toBeGreaterThanOrEqual(4.5);
    }
});
