import fc from "fast-check";

import PlaceSearch from ".";

const search = (query, language = "en") => PlaceSearch.findBundled(query, { language });
const namesFor = (query) => search(query).map(({ name }) => name);
const regionsFor = (query) => search(query).map(({ region }) => region);

describe("text as people type it", () => {
    test.each([
        ["Seoul", ["seoul", " SEOUL ", "ｓｅｏｕｌ", "서울", "ソウル", "Séoul", "首尔"]],
        ["Seoul", ["ｿｳﾙ", "そうる", "서울".normalize("NFD"), "\u200bSeoul\u3000"]],
        ["Seoul", ["서울시", "서울특별시", "Seoul-si", "Seoul, Korea", "대한민국 서울"]],
        ["São Paulo", ["Sao Paulo", "saopaulo", "sao-paulo", "Sao  Paulo, SP"]],
        ["Tromsø", ["Tromso", "TROMSØ", "Tromsö"]],
        ["Wrocław", ["wroclaw", "WROCŁAW"]],
        ["Strasbourg", ["Straßburg", "STRASSBURG"]],
        ["Da Nang", ["Đà Nẵng"]],
        ["Istanbul", ["İSTANBUL", "ıstanbul"]],
        ["Xi’an", ["Xi'an", "xian"]],
        ["Sendai", ["仙台市", "せんだい", "宮城県仙台市", "宮城 仙台", "仙台、日本"]],
        ["Beijing", ["北京", "北京市", "中国北京", "北京，中国", "Peking"]],
        ["Busan", ["부산광역시", "ﾌﾟｻﾝ"]],
        ["Saint Petersburg", ["St. Petersburg", "st petersburg", "St-Pétersbourg"]],
        ["St. Louis", ["Saint Louis", "St Louis, MO"]],
        ["Chicago", ["Chicago, Illinois", "Chicago IL", "Chicago，Illinois", "Chicago,"]],
        ["Chicago", ["Chicago, Illi", "Chicago, IL, USA", "시카고, 일리노이"]],
        ["Paris", ["Paris France", "paris,fr", "Paris 🇫🇷"]],
        ["New York", ["New York City", "New York, NY", "NYC", "にゅーよーく", "york"]],
        ["Washington", ["Washington, D.C."]],
        ["Osaka", ["大阪府大阪市"]]
    ])("%s is first for %j", (name, queries) => {
        expect(queries.map((query) => namesFor(query)[0])).toEqual(
            queries.map(() => name)
        );
    });

    test.each([
        ["Seoul", ["ㅅ", "서", "성", "서우"]],
        ["Gwangju", ["고", "과", "광", "광ㅈ"]],
        ["Ulsan", ["울", "욼", "울사"]]
    ])("%s stays listed while a Korean keyboard composes %j", (name, steps) => {
        steps.forEach((step) => expect(namesFor(step)).toContain(name));
    });

    test.each(["", "   ", ",", "...", ".*", "🌧", "Atlantis", "Parisi", "constructor"])(
        "%j finds nothing",
        (query) => expect(search(query)).toEqual([])
    );

    test("any text gives at most eight results", () => {
        const texts = fc.oneof(fc.string({ unit: "binary" }), fc.string());
        fc.assert(fc.property(texts, (query) => search(query).length <= 8));
        expect(search("s")).toHaveLength(8);
    });

    test("a query may have 100 characters, but not 101", () => {
        expect(namesFor("Seoul".padEnd(100))).toEqual(["Seoul"]);
        expect(search("🌧".repeat(100))).toEqual([]);
        expect(() => search("Seoul".padEnd(101))).toThrow("tooLong");
    });
});

describe("ranking", () => {
    test("an exact name beats a larger city that only starts with it", () => {
        expect(namesFor("リマ")[0]).toBe("Lima");
        expect(namesFor("다카")).toEqual(["Dhaka", "Dakar"]);
        expect(namesFor("LA").slice(0, 2)).toEqual(["Los Angeles", "Lagos"]);
    });

    test("the two Portlands are told apart, the larger first", () => {
        expect(regionsFor("Portland")).toEqual(["Oregon", "Maine"]);
        expect(regionsFor("Portland, Maine")).toEqual(["Maine"]);
        expect(regionsFor("portland me")).toEqual(["Maine"]);
        expect(regionsFor("Portland OR")).toEqual(["Oregon"]);
    });

    test("a city is not offered for its namesake elsewhere", () => {
        expect(search("Paris, Texas")).toEqual([]);
    });

    test("東京都 is Tokyo, and not Kyoto (京都)", () => {
        expect(namesFor("東京都")).toEqual(["Tokyo"]);
    });
});

describe("a result", () => {
    test.each([
        ["en", "Munich", "Bavaria", "Germany"],
        ["ko", "뮌헨", "바이에른주", "독일"],
        ["ja", "ミュンヘン", "バイエルン州", "ドイツ"],
        ["zh-Hans", "慕尼黑", "巴伐利亚州", "德国"],
        ["es", "Múnich", "Baviera", "Alemania"],
        ["fr", "Munich", "Bavière", "Allemagne"]
    ])("is named in %s", (language, name, region, country) => {
        expect(search("München", language)).toEqual([
            {
                name,
                region,
                country,
                lat: expect.closeTo(48.14, 1),
                lon: expect.closeTo(11.58, 1),
                timezone: "Europe/Berlin"
            }
        ]);
    });

    test.each([
        ["Seoul", "en"],
        ["New York", "ko"],
        ["Quebec", "fr"]
    ])("for %s in %s has no region that repeats its name", (query, language) => {
        expect(search(query, language)[0].region).toBe("");
    });
});
