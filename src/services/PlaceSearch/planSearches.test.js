import planSearches from "./planSearches";

const namesFor = (query) =>
    planSearches(query, { language: "en" })
        .flat()
        .map(({ name }) => name);

test.each([
    ["Paris, France", ["Paris"]],
    ["  Ｐａｒｉｓ，France", ["Paris"]],
    ["仙台、日本", ["仙台"]],
    ["ﾊﾟﾘ", ["パリ"]],
    ["안동".normalize("NFD"), ["안동", "andong"]],
    ["Paris\ud83c", ["Paris"]],
    ["안동시", ["안동시", "안동", "andong"]],
    ["津市", ["津市"]],
    ["ばーす", ["ばーす", "バース"]],
    ["St. Malo", ["St. Malo", "Saint Malo", "Saint-Malo", "St."]],
    ["Stuttgart", ["Stuttgart"]],
    ["London   Ontario", ["London Ontario", "London-Ontario", "London"]]
])("%j is asked for as %j", (query, names) => {
    expect(namesFor(query)).toEqual(names);
});

test.each(["", "  ", "a", " é ", "京", "서".normalize("NFD"), "🌧", "?!", "a, France"])(
    "%j is not worth a request",
    (query) => expect(namesFor(query)).toEqual([])
);

test.each([
    ["안동", "en", "ko"],
    ["パリ", "fr", "ja"],
    ["北京", "zh-Hans", "zh"],
    ["北京", "en", "zh"],
    ["函館", "ja", "ja"],
    ["Казань", "en", "ru"],
    ["Londres", "es", "es"],
    ["Londres", "fr", "fr"],
    ["London", "ko", "en"],
    ["London, 英国", "zh-Hans", "en"]
])("%s in an app set to %s searches the %s names", (query, appLanguage, language) => {
    expect(planSearches(query, { language: appLanguage })[0]).toMatchObject([
        { language }
    ]);
});

test.each([
    ["Munique", "pt", ["en", "pt"]],
    ["Львів", "uk", ["ru", "uk"]],
    ["Munich", "en", ["en"]],
    ["Munich", "ko", ["en"]],
    ["뮌헨", "pt", ["ko"]]
])("%s on a phone set to %s searches the names in %j", (query, phoneLanguage, codes) => {
    const [round] = planSearches(query, { language: "en", phoneLanguage });
    expect(round.map(({ language }) => language)).toEqual(codes);
});
