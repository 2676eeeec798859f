import { romanize } from "es-hangul";

import { toKatakana } from "./fold";

const CITY_SUFFIX = / ?(市|특별시|광역시|시|군)$/;
const SAINT = /^st(e?)(\. ?|[ -])(?=\S)/i;
const HANGUL_SYLLABLES = /^[\uac00-\ud7a3]{2,}$/;

/** A name as the provider is likelier to hold it. Phone keyboards curl the apostrophe. */
export const respell = (name) =>
    toKatakana(name)
        .replace(CITY_SUFFIX, "")
        .replace(SAINT, "Saint$1 ")
        .replace(/[‘’]/g, "'");

/** The provider tells a hyphen from a space, and people do not. */
export const joinings = (name) =>
    /[a-z]/i.test(name) ? [name.replace(/-/g, " "), name.replace(/ /g, "-")] : [];

/**
 * A Korean name in Latin letters. Read as a word, 통영 misses Tongyeong; read by
 * syllable, 철원 misses Cheorwon. So both are given.
 */
export const romanisations = (name) =>
    HANGUL_SYLLABLES.test(name)
        ? [romanize(name), [...name].map((syllable) => romanize(syllable)).join("")]
        : [];
