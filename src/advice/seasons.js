import { monthOf } from "@/utils/time";

export const SEASONS = [
    { id: "pollen", toggle: "alertsPollen", from: 3, to: 5, items: ["mask", "glasses"] },
    {
        id: "rain",
        toggle: "alertsRain",
        from: 6,
        to: 7,
        items: ["umbrella", "waterproofShoes"]
    },
    {
        id: "typhoon",
        toggle: "alertsTyphoon",
        from: 7,
        to: 10,
        items: ["windproofJacket"]
    }
];

export const seasonsOn = (date, settings) =>
    SEASONS.filter(
        ({ toggle, from, to }) =>
            settings[toggle] && monthOf(date) >= from && monthOf(date) <= to
    );

export const seasonStartingOn = (date, settings) =>
    seasonsOn(date, settings).find(
        ({ from }) => monthOf(date) === from && date.endsWith("-01")
    );

export const hasTyphoons = (seasons) => seasons.some(({ id }) => id === "typhoon");
