import { WHITE, circle, line, seam, shape } from "./strokes";

const FLEECE = "#fff6e6";

export const accessories = {
    scarf: [
        shape(
            "M14 10 Q32 3 50 10 Q53 18 47 23 L50 52 H38 L35 27 H30 L27 45 L16 43 L20 25 Q10 20 14 10Z",
            "#f77f8e"
        ),
        {
            d: "M19 11.5 Q32 6.5 45 11.5 Q32 18.5 19 11.5Z M36 34 H49.2 L49.6 38 H36.4Z",
            fill: "rgba(20,20,40,0.4)"
        },
        line(
            "M39 53 v6 M44 53 v6 M49 53 v6 M17 44 l-1 5 M21.5 45 l-1 5 M26 46 l-1 5",
            FLEECE,
            2.4
        ),
        seam("M20 25 Q27 28 35 27 L34 19 M47 23 L45.5 17")
    ],
    gloves: [
        shape(
            "M8 30 H24 V39 L22 47 H10 L8 39Z M56 30 H40 V39 L42 47 H54 L56 39Z",
            "#8fdcb4"
        ),
        line(
            "M8.5 33 L4.5 19 M13 31 L10.8 13.5 M18 31 L17.3 11 M22.5 32 L24 14 M23 41 L28.5 30 M55.5 33 L59.5 19 M51 31 L53.2 13.5 M46 31 L46.7 11 M41.5 32 L40 14 M41 41 L35.5 30",
            "#8fdcb4",
            5
        ),
        shape("M9 47 H23 V55 H9Z M41 47 H55 V55 H41Z", FLEECE),
        seam("M12 48 v6 M16 48 v6 M20 48 v6 M44 48 v6 M48 48 v6 M52 48 v6")
    ],
    warmHat: [
        shape("M12 44 Q11 17 32 17 Q53 17 52 44Z", "#c3a6f5"),
        shape(`M10 44 Q32 40 54 44 V55 Q32 51 10 55Z ${circle(32, 11, 5.5)}`, FLEECE),
        seam(
            "M15 33 l5 -4 l6 4 l6 -4 l6 4 l6 -4 l5 4 M15.5 45 v7 M22 44.3 v7 M28.7 44 v7 M35.3 44 v7 M42 44.3 v7 M48.5 45 v7"
        )
    ],
    hat: [
        shape(
            "M18 33 Q18 15 32 15 Q46 15 46 33 Q59 36 61 42 Q52 50 32 50 Q12 50 3 42 Q5 36 18 33Z",
            "#f5d998"
        ),
        shape("M18.5 29.5 Q32 34 45.5 29.5 L46 34 Q32 39.5 18 34Z", "#ee7a68"),
        seam("M10 41 Q32 50 54 41")
    ],
    umbrella: [
        line("M32 30 V52 a5 5 0 0 1 -10 0", WHITE, 3),
        shape(
            "M6 32 A26 25 0 0 1 58 32 q-6 -5 -13 0 q-6 -5 -13 0 q-7 -5 -13 0 q-7 -5 -13 0Z",
            "#ff8f7e"
        ),
        seam("M32 7 Q20 15 19 32 M32 7 V32 M32 7 Q44 15 45 32")
    ],
    // Tilted, fringed and under a sun, so that it cannot pass for the umbrella.
    parasol: [
        line("M33 23 L16 59", "#e0b47c", 3),
        shape(
            "M6 19 Q21 16 33 21 Q45 27 52 41 Q47 45 43 39 Q37 42 33.5 35 Q27 38 23.5 30.5 Q17 33 14 26 Q7 27 6 19Z",
            FLEECE
        ),
        seam("M33 21 L14 26 M33 21 L23.5 30.5 M33 21 L33.5 35 M33 21 L43 39"),
        shape(circle(51, 13, 4.5), "#ffd166"),
        line(
            "M51 2.5 v2 M51 21.5 v2 M40.5 13 h2 M59.5 13 h2 M43.5 5.5 l1.5 1.5 M57 19 l1.5 1.5 M58.5 5.5 l-1.5 1.5 M45 19 l-1.5 1.5",
            "#ffd166",
            2
        )
    ],
    sunscreen: [
        shape("M19 7 H45 L40 47 H24Z", "#ffd166"),
        shape("M25 50 H39 V57 H25Z", WHITE),
        { d: circle(32, 25, 6), fill: "#f08a3c" }
    ],
    mask: [
        line("M15 24 C0 15 -1 44 15 41 M49 24 C64 15 65 44 49 41", WHITE, 2),
        shape(
            "M15 23 Q25 22 32 18 Q39 22 49 23 V41 Q41 48 32 48 Q23 48 15 41Z",
            "#b9e6f5"
        ),
        seam("M21 28.5 Q32 26 43 28.5 M21 34 H43 M21 39 Q32 42.5 43 39")
    ],
    glasses: [
        line(
            "M5 33 L12 18 Q14 15 17 18 M59 33 L52 18 Q50 15 47 18 M28 34 Q32 30 36 34",
            "#f2c078",
            3
        ),
        {
            ...line(
                `${circle(16.5, 37, 11.5)} ${circle(47.5, 37, 11.5)}`,
                "#f2c078",
                3.4
            ),
            fill: "rgba(200,232,255,0.35)"
        },
        line("M11 37 l5.5 -5.5 M42 37 l5.5 -5.5", WHITE, 2)
    ],
    boots: [
        shape("M15 14 H37 L38 33 Q42 38 50 40 Q57 42 57 51 H13 Q12 42 15 35Z", "#cf9460"),
        shape("M13 52 H57 V56 H31 L28 54 H25 V57 H13Z", "#e6d5bb"),
        line("M16 12 H36", FLEECE, 10),
        seam(
            "M31 22 h6 M31 27.5 h6.5 M32.5 34 l5.5 -1.5 M37 39.5 l4 -3.5 M14 39 Q24 40 24 50.5 M49 40 Q44 44 45 50.5"
        )
    ],
    waterproofShoes: [
        shape("M6 29 Q15 35 23 26 Q34 37 48 39 Q58 41 58 49 H5 Q3 39 6 29Z", "#6fd3a8"),
        shape("M5 50 H58 Q58 54 54 54 H5Z", WHITE),
        seam(
            "M24 36 l4 -4 M29.5 39.5 l3.5 -4 M35.5 42 l3 -4 M48 39.5 Q45 43 46 48.5 M5 38 Q14 39 15 48.5"
        ),
        shape("M47 10 Q54 19 54 23 a7 7 0 0 1 -14 0 Q40 19 47 10Z", "#a8dcff")
    ]
};
