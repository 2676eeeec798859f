const DIRECTION_MARKS = /\p{Bidi_Control}/gu;
const BREAKS = /[\p{Cc}\u2028\u2029]+/gu;
// U+2800 is a blank Braille cell, which Unicode counts as a symbol.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * A name as it can stand in a sentence: on one line, with no mark that would turn the
 * words after it round. It is empty if nothing in it can be seen.
 */
export default function plainText(text) {
    if (!VISIBLE.test(text)) return "";
    return text.replace(DIRECTION_MARKS, "").replace(BREAKS, " ").trim();
}
