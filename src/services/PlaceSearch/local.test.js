import axios from "axios";

import PlaceSearch from ".";

jest.mock("axios", () => ({ get: jest.fn() }));
jest.mock("@/env", () => ({}));
jest.useFakeTimers();

const find = (query, outcome) => PlaceSearch.find(query, { language: "ko", outcome });

test("with no provider set, the bundled cities answer and no host is asked", async () => {
    expect(await find("seoul")).toMatchObject([{ name: "서울", country: "대한민국" }]);
    expect(await find("Atlantis")).toEqual([]);
    expect(axios.get).not.toHaveBeenCalled();
});

test("a slow search answers after ten seconds", async () => {
    const answered = jest.fn();
    find("seoul", "slow").then(answered);
    await jest.advanceTimersByTimeAsync(9999);
    expect(answered).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalled();
});

test.each([
    ["unreachable", { kind: "unreachable" }],
    ["refusing", { status: 429 }]
])("the outcome %s fails", async (outcome, error) => {
    await expect(find("seoul", outcome)).rejects.toMatchObject(error);
});

test("a query that is too long is refused without the wait", async () => {
    await expect(find("a".repeat(101), "slow")).rejects.toMatchObject({
        kind: "tooLong"
    });
});
