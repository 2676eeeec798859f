import axios from "axios";

import PlaceSearch from ".";
import ServiceError from "../ServiceError";

jest.mock("axios", () => ({ get: jest.fn() }));
jest.mock("@/env", () => ({ placesUrl: "https://places.test/v1/search" }));

const town = (fields) => ({
    name: "Testville",
    latitude: 10,
    longitude: 20,
    timezone: "America/Chicago",
    feature_code: "PPL",
    ...fields
});
const replyWith = (data) => axios.get.mockResolvedValue({ data });
const replyWithTowns = (...rows) => replyWith({ results: rows.map(town) });
const find = (query, language = "en") => PlaceSearch.find(query, { language });
const fieldOf = async (field, ...search) =>
    (await find(...search)).map((row) => row[field]);

beforeEach(() => axios.get.mockReset());

test("asks the provider in its own format, and maps its reply", async () => {
    replyWithTowns({ name: "洛阳", admin1: "河南", country: "中国" });
    expect(await find(" 洛阳，中国", "zh-Hans")).toEqual([
        {
            name: "洛阳",
            region: "河南",
            country: "中国",
            lat: 10,
            lon: 20,
            timezone: "America/Chicago"
        }
    ]);
    const [url, { params }] = axios.get.mock.calls[0];
    expect(url).toBe("https://places.test/v1/search");
    expect(params).toEqual({ name: "洛阳", count: 100, language: "zh" });
});

test("makes no request for a query that is too short or too long", async () => {
    expect(await find(" ")).toEqual([]);
    expect(await fieldOf("name", "北")).toEqual(["Beijing"]);
    await expect(find("a".repeat(101))).rejects.toMatchObject({ kind: "tooLong" });
    expect(axios.get).not.toHaveBeenCalled();
});

describe("the reply", () => {
    test("without results means no match", async () => {
        replyWith({ generationtime_ms: 0.1 });
        expect(await find("Testville")).toEqual([]);
    });

    test("may leave out a zero coordinate, the region and the country", async () => {
        replyWithTowns(
            { longitude: undefined },
            { latitude: undefined, admin1: "Testville" }
        );
        expect(await find("Testville")).toMatchObject([
            { lat: 10, lon: 0, region: "", country: "" },
            { lat: 0, lon: 20, region: "", country: "" }
        ]);
    });

    test.each([
        town({ feature_code: "PCLI" }),
        town({ feature_code: "AIRP" }),
        town({ timezone: undefined }),
        town({ timezone: "Mars/Olympus" }),
        town({ latitude: 91 }),
        town({ longitude: "20" }),
        town({ latitude: undefined, longitude: undefined }),
        town({ name: " " }),
        null
    ])("loses only the row %j", async (row) => {
        replyWith({ results: [row, town({ name: "Kept", feature_code: "PPLA2" })] });
        expect(await fieldOf("name", "Testville")).toEqual(["Kept"]);
    });

    test.each([
        ['{"results":[{"na'],
        [""],
        [null],
        [[]],
        [{ results: 1 }],
        [{ error: true }]
    ])("%j is unreadable", async (body) => {
        replyWith(body);
        await expect(find("Paris")).rejects.toEqual(new ServiceError("unreadable"));
    });

    test("with a failing status is a ServiceError", async () => {
        axios.get.mockRejectedValue({ response: { status: 429 } });
        await expect(find("Paris")).rejects.toMatchObject({ kind: "busy" });
    });
});

describe("the list", () => {
    test("has the capital above the provider's villages", async () => {
        replyWithTowns({ name: "北京", admin1: "山西" });
        expect(await fieldOf("timezone", "北京")).toEqual([
            "Asia/Shanghai",
            "America/Chicago"
        ]);
    });

    test("holds a bundled city once, but keeps its neighbours and namesakes", async () => {
        replyWithTowns(
            { name: "Lutetia", latitude: 48.853, longitude: 2.349 },
            { name: "Paris", latitude: 48.9, longitude: 2.4 },
            { name: "Paris", latitude: 33.66, longitude: -95.56 },
            { name: "Cormeilles-en-Parisis", latitude: 48.97, longitude: 2.2 }
        );
        expect(await fieldOf("name", "Paris", "ko")).toEqual([
            "파리",
            "Paris",
            "Cormeilles-en-Parisis"
        ]);
    });

    test("has exact names above the provider's looser matches", async () => {
        replyWithTowns({ name: "Bathurst" }, { name: "Bath" }, { name: "Batha" });
        expect(await fieldOf("name", "bath")).toEqual(["Bath", "Bathurst", "Batha"]);
    });

    test.each([
        ["London, Ontario", ["Ontario", "England", "Kentucky"]],
        ["London, Canada", ["Ontario", "England", "Kentucky"]],
        ["London, KY", ["Kentucky", "England", "Ontario"]],
        ["London, USA", ["Kentucky", "England", "Ontario"]],
        ["London, Nowhere", ["England", "Ontario", "Kentucky"]],
        ["London Ontario", ["Ontario"]],
        ["London Nowhere", []]
    ])("for %j is %j", async (query, regions) => {
        const results = [
            { name: "London", admin1: "England", country_code: "GB" },
            { name: "London", admin1: "Ontario", country: "Canada" },
            { name: "London", admin1: "Kentucky", country_code: "US" }
        ].map(town);
        axios.get.mockImplementation(async (_, { params }) => ({
            data: params.name === "London" ? { results } : {}
        }));
        expect(await fieldOf("region", query)).toEqual(regions);
    });
});
