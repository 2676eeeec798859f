import { FLEECE, buttons, line, seam, shape } from "./strokes";

export const sleevedBody = (hem) =>
    `M25 8 L14 13 Q11 15 10 20 L5 47 L12 49 L18 26 V${hem} H46 V26 L52 49 L59 47 L54 20 Q53 15 50 13 L39 8 Q32 13 25 8Z`;

export const tops = {
    sleeveless: [
        shape(
            "M21 7 H25 Q25 20 32 20 Q39 20 39 7 H43 Q42 22 47 27 Q45 41 47 57 H17 Q19 41 17 27 Q22 22 21 7Z",
            "#ffb3c7"
        ),
        seam("M22.5 11 Q24 23.5 32 23.5 Q40 23.5 41.5 11 M17.5 53 H46.5")
    ],
    shortSleeve: [
        shape(
            "M25 10 L14 14 L5 27 L13 32 L18 26 V55 H46 V26 L51 32 L59 27 L50 14 L39 10 Q32 16 25 10Z",
            "#9fe0d8"
        ),
        seam("M24 11 Q32 21 40 11")
    ],
    longSleeve: [
        shape(sleevedBody(56), "#eef3fa"),
        seam(
            `M25 8 L26 17 L32 13 L38 17 L39 8 M32 13 V56 M6 43 l7 2 M58 43 l-7 2 ${buttons(34.5, [22, 31, 40, 49])}`
        )
    ],
    knit: [
        shape(sleevedBody(55), "#f3dfb8"),
        seam(
            "M24 9 Q32 19 40 9 M18 50 H46 M6 43 l7 2 M58 43 l-7 2 M18 27 l4 4 l5 -4 l5 4 l5 -4 l5 4 l4 -4 M18 34 l4 4 l5 -4 l5 4 l5 -4 l5 4 l4 -4"
        )
    ],
    hoodie: [
        shape(`${sleevedBody(56)} M22 12 Q21 3 32 3 Q43 3 42 12Z`, "#b5b9e8"),
        { d: "M26 9 Q32 4 38 9 Q37 14 32 16 Q27 14 26 9Z", fill: "rgba(20,20,40,0.45)" },
        seam(
            "M21.5 11 Q24 19 32 20 Q40 19 42.5 11 M25 38 H39 L42 47 H22Z M18 52 H46 M6 43 l7 2 M58 43 l-7 2"
        ),
        line("M29 20 V29 M35 20 V29", FLEECE, 1.6)
    ],
    thermals: [
        shape(
            "M27 4 L19 7 Q17 8 16 11 L10 31 L15 32 L22 16 L23 29 H41 L42 16 L49 32 L54 31 L48 11 Q47 8 45 7 L37 4 Q32 8 27 4Z M23 33 H41 Q42 44 40 60 H35.5 L32 41 L28.5 60 H24 Q22 44 23 33Z",
            "#f7907f"
        ),
        line(
            "M10.5 30.5 l4.5 1.2 M53.5 30.5 l-4.5 1.2 M23.5 33.5 H40.5 M24.5 59.5 H28 M36 59.5 H39.5",
            FLEECE,
            3.2
        ),
        seam(`M26 5 Q32 12 38 5 ${buttons(32, [12.5, 16.5, 20.5])}`)
    ]
};
