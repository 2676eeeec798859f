const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * A name for a sentence. An Arabic or Hebrew one would pull the figures after it into its
 * own direction, so it goes between Unicode's two isolating marks.
 */
export default function isolated(name) {
    return RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name;
}
