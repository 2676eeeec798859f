import { FLEECE, line, seam, shape } from "./strokes";

const LEGS = "M20 6 H44 L48 59 H36 L32 24 L28 59 H16Z";

export const bottoms = {
    shorts: [
        shape("M17 15 H47 L53 46 L36 49 L32 33 L28 49 L11 46Z", "#f6b57d"),
        seam(
            "M16.5 20.5 H47.5 M32 20.5 V31 M15 29 q7 -1 8 -8.5 M49 29 q-7 -1 -8 -8.5 M12 41.5 l17 3 M52 41.5 l-17 3"
        )
    ],
    lightTrousers: [
        shape(LEGS, "#e8dcc2"),
        seam("M20 11 H44 M32 11 V22 M24 22 L22 58 M40 22 L42 58")
    ],
    jeans: [
        shape(LEGS, "#86b1ea"),
        seam(
            "M20 11 H44 M32 11 V22 M20 18 q6 0 6 -7 M44 18 q-6 0 -6 -7 M17 54 h11 M36 54 h11"
        )
    ],
    warmTrousers: [
        shape("M19 6 H45 Q50 26 48 55 H36 L32 26 L28 55 H16 Q14 26 19 6Z", "#c2917c"),
        seam(
            "M18 12 H46 M32 12 V24 M19 28 h7 v9 h-7z M45 28 h-7 v9 h7z M19 31 h7 M38 31 h7"
        ),
        line("M19.5 7 H44.5 M17.5 56 H26.5 M37.5 56 H46.5", FLEECE, 6.5)
    ]
};
