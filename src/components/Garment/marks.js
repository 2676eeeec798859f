import { WHITE, line, shape } from "./strokes";

/** Signs that stand where a garment would: an empty slot, or weather to beware of. */
export const marks = {
    none: [
        line(
            "M26.5 18 a5.5 5.5 0 1 1 8.5 4.6 Q32 24.5 32 28 L56 43 Q59 47.5 54 48 H10 Q5 47.5 8 43 L32 28",
            "rgba(255,255,255,0.6)",
            2.4
        )
    ],
    water: [
        shape(
            "M28 12 H36 Q36 15 40 18 Q44 21 44 26 V55 Q44 59 40 59 H24 Q20 59 20 55 V26 Q20 21 24 18 Q28 15 28 12Z",
            "#a8dcff"
        ),
        shape("M27 5 H37 V10 H27Z M20 31 H44 V48 H20Z", WHITE),
        {
            d: "M32 32.5 Q37 38.5 37 41.5 a5 5 0 0 1 -10 0 Q27 38.5 32 32.5Z",
            fill: "#3f97e0"
        }
    ],
    frost: [
        line(
            "M32 6 V58 M9.5 19 L54.5 45 M9.5 45 L54.5 19 M25.5 10.5 L32 17 L38.5 10.5 M25.5 53.5 L32 47 L38.5 53.5 M47.4 15.6 L45 24.5 L53.9 26.9 M16.6 15.6 L19 24.5 L10.1 26.9 M47.4 48.4 L45 39.5 L53.9 37.1 M16.6 48.4 L19 39.5 L10.1 37.1",
            "#cdeeff",
            3.6
        )
    ],
    wind: [
        line(
            "M10 23 H30 a7 7 0 1 0 -6.5 -9.6 M5 33 H50 a8 8 0 1 0 -7.4 -11 M13 43 H38 a6.5 6.5 0 1 1 -6 9",
            "#dcecf7",
            4
        )
    ],
    cloud: [
        shape(
            "M18 40 a11 11 0 0 1 -1 -22 A16 16 0 0 1 47 21 a9.5 9.5 0 0 1 0 19Z",
            "#dcecf7"
        ),
        line("M22 48 l-2 7 M33 48 l-2 7 M44 48 l-2 7", "#a8dcff", 3.6)
    ]
};
