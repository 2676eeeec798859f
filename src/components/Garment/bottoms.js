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
    trousers: [
        shape("M20 6 H44 L47 59 H36 L32 24 L28 59 H17Z", "#aeb6c4"),
        seam("M20 11 H44 M32 11 V22 M25 20 L23 58 M39 20 L41 58")
    ],
    skirt: [
        shape("M22 12 H42 L54 49 Q32 55 10 49Z", "#c9b0f2"),
        seam("M20.5 17.5 H43.5 M26.5 19 L21 51 M32 19 V52 M37.5 19 L43 51")
    ],
    skirtAndTights: [
        shape("M23 36 H30 L29 59 H25Z M34 36 H41 L39 59 H35Z", "#8d87a8"),
        shape("M23 6 H41 L51 38 Q32 43 13 38Z", "#e79bb0"),
        seam("M22 11 H42 M27 12 L23 39 M32 12 V40 M37 12 L41 39")
    ],
    warmTrousers: [
        shape("M19 6 H45 Q50 26 48 55 H36 L32 26 L28 55 H16 Q14 26 19 6Z", "#c2917c"),
        seam(
            "M18 12 H46 M32 12 V24 M19 28 h7 v9 h-7z M45 28 h-7 v9 h7z M19 31 h7 M38 31 h7"
        ),
        line("M19.5 7 H44.5 M17.5 56 H26.5 M37.5 56 H46.5", FLEECE, 6.5)
    ]
};
