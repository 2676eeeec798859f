const WIDE_LETTERS = /[\u3000-\ud7ff]/g;

/** Roughly how wide `text` is, in Latin letters. Korean, Japanese and Chinese count twice. */
export const widthInLetters = (text) => text.replace(WIDE_LETTERS, "ww").length;
