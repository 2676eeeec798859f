import { monthOf } from "@/utils/time";

/** A region is `[south, north, west, east]` in degrees. They are coarse and model-chosen. */
export const SEASONS = [
    {
        id: "pollen",
        toggle: "alertsPollen",
        from: 3,
        to: 5,
        items: ["mask", "glasses"],
        regions: [[23, 66, -180, 180]]
    },
    {
        id: "rain",
        toggle: "alertsRain",
        from: 6,
        to: 7,
        items: ["umbrella", "waterproofShoes"],
        regions: [
            [5, 32, 68, 100],
            [5, 42, 100, 146],
            [4, 15, -18, 40],
            [7, 31, -90, -59],
            [7, 24, -106, -90]
        ]
    },
    {
        id: "typhoon",
        toggle: "alertsTyphoon",
        from: 7,
        to: 10,
        items: ["windproofJacket"],
        regions: [
            [8, 26, 105, 150],
            [26, 46, 118, 150]
        ]
    }
];

// A `spot` is `{ lat, lon }`, or null for sample weather, which belongs to no place.
const comesAt = ({ regions }, spot) =>
    !spot ||
    regions.some(
        ([south, north, west, east]) =>
            south <= spot.lat && spot.lat <= north && west <= spot.lon && spot.lon <= east
    );

/** A season's switch, as it stands at `spot`. */
export const isSwitchedOn = (season, wearer, spot) =>
    wearer.seasons.includes(season.id) &&
    (comesAt(season, spot) || wearer.seasonsEverywhere.includes(season.id));

/** The settings that turn a season off everywhere, or on where it comes and at `spot`. */
export const switchSeason = (season, isOn, wearer, spot) => ({
    [season.toggle]: isOn,
    seasonsEverywhere: [
        ...wearer.seasonsEverywhere.filter((id) => id !== season.id),
        ...(isOn && !comesAt(season, spot) ? [season.id] : [])
    ]
});

export const seasonsOn = (date, wearer, spot) =>
    SEASONS.filter(
        (season) =>
            season.from <= monthOf(date) &&
            monthOf(date) <= season.to &&
            isSwitchedOn(season, wearer, spot)
    );

export const seasonStartingOn = ({ date, seasons }) =>
    seasons.find(({ from }) => monthOf(date) === from && date.endsWith("-01"));
