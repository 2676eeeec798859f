const ACCENTS = /[\u0300-\u036f]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

// Spaces, punctuation, symbols and emoji. The katakana long mark counts as one, since
// people type a hyphen for it or leave it out.
const SEPARATORS =
    /[^0-9a-z\u00c0-\u02af\u0370-\u1fff\u3005\u3041-\u309f\u30a1-\u30fa\u3400-\ud7ff]+/;

// Letters that Unicode does not take apart into a plain letter and an accent.
// prettier-ignore
const LATIN = { ø: "o", ł: "l", ß: "ss", đ: "d", ð: "d", ı: "i", æ: "ae", œ: "oe", þ: "th" };

// A Korean keyboard shows 성 on the way to 서울, and 고 on the way to 광주. Spelled as
// the keys that were pressed, each is a prefix of the name.
const FINAL_CONSONANT_KEYS =
    "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ";
const FIRST_FINAL_CONSONANT = 0x11a8;
const DOUBLE_VOWEL_KEYS = "ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ";
const toJamo = (letters) => letters.normalize("NFKD").split(" ");

const RESPELLINGS = Object.fromEntries([
    ...Object.entries(LATIN),
    ...toJamo(DOUBLE_VOWEL_KEYS).map((letters) => [letters[0], letters.slice(1)]),
    ...toJamo(FINAL_CONSONANT_KEYS).map((keys, index) => [
        String.fromCharCode(FIRST_FINAL_CONSONANT + index),
        keys
    ])
]);
const RESPELLED = new RegExp(`[${Object.keys(RESPELLINGS).join("")}]`, "g");

export const toKatakana = (text) =>
    text.replace(HIRAGANA, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA)
    );

/** A text's words, without the differences that people ignore when they type a name. */
export const foldToWords = (text) =>
    toKatakana(text.normalize("NFKD").toLowerCase())
        .replace(ACCENTS, "")
        .replace(RESPELLED, (letter) => RESPELLINGS[letter])
        .split(SEPARATORS)
        .filter(Boolean);

export const fold = (text) => foldToWords(text).join("");
