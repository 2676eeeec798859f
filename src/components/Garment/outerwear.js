import { FLEECE, WHITE, buttons, line, seam, shape } from "./strokes";
import { sleevedBody } from "./tops";

const HOOD_LINING = "rgba(20,20,40,0.5)";

export const outerwear = {
    cardigan: [
        shape(sleevedBody(55), "#eab3a6"),
        { d: "M25 7.2 Q32 12 39 7.2 L32 29Z", fill: FLEECE },
        seam(
            `M25 8 L32 29 L39 8 M32 29 V55 M18 50 H46 M21 39 h6 v6 h-6z M38 39 h6 v6 h-6z ${buttons(34.6, [33, 39.5, 46])}`
        )
    ],
    jacket: [
        shape(sleevedBody(52), "#9dc08b"),
        seam(
            "M25 8 L23 16 L32 14 L41 16 L39 8 M32 14 V52 M18 47 H46 M22 25 h7 v6 h-7z M35 25 h7 v6 h-7z"
        )
    ],
    coat: [
        shape(
            "M25 4 L14 9 Q11 11 10 16 L6 44 L13 45 L18 23 L16 60 H48 L46 23 L51 45 L58 44 L54 16 Q53 11 50 9 L39 4 Q32 8 25 4Z",
            "#d9a86c"
        ),
        seam(
            `M25 4 L21 15 L32 25 L43 15 L39 4 M25 4 L32 18 L39 4 M32 25 V60 M18 37 H46 M21 45 l5 2 M43 45 l-5 2 ${buttons(35, [29, 43, 51])}`
        )
    ],
    heavyCoat: [
        shape(
            "M24 7 L13 11 Q9 13 8 19 L4 45 L12 46 L17 25 L14 61 H50 L47 25 L52 46 L60 45 L56 19 Q55 13 51 11 L40 7Z",
            "#a9b4d0"
        ),
        seam(
            `M32 22 V61 M17 25 l1 -6 M47 25 l-1 -6 M18 49 h6 M40 49 h6 ${buttons(27, [29, 36, 43])} ${buttons(37, [29, 36, 43])}`
        ),
        line("M36 5 H28", "#d8cbb6", 5),
        line("M25 6 Q17 12 32 21 Q47 12 39 6", FLEECE, 7),
        line("M5.5 44.5 l6 1 M58.5 44.5 l-6 1", FLEECE, 5.5)
    ],
    paddedCoat: [
        shape(
            "M23 13 Q20 3 32 3 Q44 3 41 13 Q53 13 54 23 Q58 27 56.5 32 Q60 36 58.5 40 Q61 45 59 48 L52 49 L48 34 Q49.5 38 47.5 42 Q50 47 48 51 Q50.5 57 47 60 H17 Q13.5 57 16 51 Q14 47 16.5 42 Q14.5 38 16 34 L12 49 L5 48 Q3 45 5.5 40 Q4 36 7.5 32 Q6 27 10 23 Q11 13 23 13Z",
            "#ff9557"
        ),
        {
            d: "M26 11 Q26 6.5 32 6.5 Q38 6.5 38 11 Q37 14.5 32 16 Q27 14.5 26 11Z",
            fill: HOOD_LINING
        },
        seam(
            "M23 13 Q32 23 41 13 M32 18 V60 M18 22 L16 34 M46 22 L48 34 M10 23 Q32 28 54 23 M7.5 32 Q32 37 56.5 32 M5.5 40 l8 2 M58.5 40 l-8 2 M16.5 42 Q32 45 47.5 42 M16 51 Q32 54 48 51"
        )
    ],
    raincoat: [
        shape(
            "M32 3 Q43 5 42 17 L48 20 Q51 22 52 26 L58 46 L51 48 L45 31 L49 59 Q32 63 15 59 L19 31 L13 48 L6 46 L12 26 Q13 22 16 20 L22 17 Q21 5 32 3Z",
            "#ffd93d"
        ),
        {
            d: "M32 7 Q38.5 9 38 15 Q36.5 19 32 20.5 Q27.5 19 26 15 Q25.5 9 32 7Z",
            fill: HOOD_LINING
        },
        seam(
            `M22 17 Q32 28 42 17 M32 23 V61 M20.5 46 h7 v7 h-7z M43.5 46 h-7 v7 h7z ${buttons(35, [28, 34, 40])}`
        )
    ],
    windproofJacket: [
        shape(
            "M25 6 H39 L40 11 L50 15 Q53 17 54 22 Q60 38 58 48 L52 49 L46 28 Q48 46 45 54 H19 Q16 46 18 28 L12 49 L6 48 Q4 38 10 22 Q11 17 14 15 L24 11Z",
            "#4fcbe8"
        ),
        { d: "M9.2 21 L32 29 L54.8 21 L57.2 28 L32 36.5 L6.8 28Z", fill: WHITE },
        seam(
            "M24 11 L32 16 L40 11 M32 6 V54 M18.5 50 H45.5 M26 39 l-3 6 M38 39 l3 6 M6 44.5 l7 1 M58 44.5 l-7 1"
        )
    ]
};
