import buildTimeline from "@/glance/timeline";

import { premiumUntil, sceneOf, snapshotOf } from "@test/weather";

// For tests: one morning in Seoul, as each kind of user sees it.

export const NOW = "2026-04-10T09:20+09:00";

const weather = (hour) => ({ feelsLikeC: hour < 12 ? 10 : hour < 18 ? 14 : 18, uv: 7 });
export const snapshot = snapshotOf(NOW, weather);

const timelineOf = (own, options) =>
    buildTimeline(sceneOf(own, options), Date.parse(NOW));

export const PLACE = "Seoul";
const SUMMARY = [PLACE, "☀️ 10°", "🧥 Coat"];
const PREMIUM_LINE = "Morning, afternoon and evening come with Premium";
const SOURCE = "Weather data by Open-Meteo.com";
const OPEN_APP = "Open the app for today's outfit";

const FREE_TEXTS = {
    small: [...SUMMARY, SOURCE],
    medium: [...SUMMARY, PREMIUM_LINE, SOURCE],
    inline: ["🧥 10° Coat · Seoul"],
    circular: ["🧥", "10°", PLACE]
};

const markedTexts = (mark, ...smallPrint) => ({
    small: [...SUMMARY, mark, ...smallPrint],
    medium: [...SUMMARY, mark, PREMIUM_LINE, ...smallPrint],
    inline: [`🧥 10° ${mark} · Seoul`],
    circular: ["🧥", "10°", mark]
});

/** A timeline each, and the texts that each size of iOS widget draws from it at `NOW`. */
export const CASES = [
    { name: "a free user", entries: timelineOf(snapshot), ...FREE_TEXTS },
    {
        name: "a subscriber",
        entries: timelineOf(snapshot, { entitlement: premiumUntil("2026-05-01T00:00Z") }),
        ...FREE_TEXTS,
        medium: [
            ...SUMMARY,
            "Morning feels 10° 🧥 Coat",
            "Afternoon feels 14° 🧥 Jacket",
            "Evening feels 18° 🧶 Cardigan",
            "UV 7 High",
            SOURCE
        ]
    },
    {
        name: "a lapsed subscriber",
        entries: timelineOf(snapshot, {
            entitlement: premiumUntil("2026-04-10T09:10+09:00")
        }),
        ...FREE_TEXTS
    },
    {
        name: "old data",
        entries: timelineOf(snapshotOf("2026-04-09T23:00+09:00", weather)),
        ...markedTexts("Out of date", SOURCE)
    },
    {
        name: "sample weather",
        entries: timelineOf({ ...snapshot, source: "sample" }),
        ...markedTexts("Sample weather")
    },
    {
        name: "no data",
        entries: timelineOf(null),
        small: [OPEN_APP],
        medium: [OPEN_APP],
        inline: ["Open app"],
        circular: ["Open app"]
    }
];

/** Every node of a widget's tree, from the top. The two platforms nest differently. */
export const nodesOf = (node) =>
    node?.type
        ? [node, ...[node.children ?? node.props.children].flat().flatMap(nodesOf)]
        : [];

export const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text ?? []);
