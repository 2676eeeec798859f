import axios from "axios";

import WeatherSource from ".";
import { ASKED_AT, replyOf } from "./fixtures";

jest.mock("@/env", () => ({ forecastUrl: "https://weather.invalid" }));

const get = jest.spyOn(axios, "get");
const refusal = (status) => new axios.AxiosError("Refused", "", {}, {}, { status });
const zonesAsked = () => get.mock.calls.map(([, { params }]) => params.timezone);
const fetchIn = (timezone) =>
    WeatherSource.fetch(37.57, 126.98, timezone, { phoneZone: "Asia/Manila" });

beforeEach(() => {
    get.mockReset().mockResolvedValue({ data: { ...replyOf(), timezone: "GMT" } });
    jest.useFakeTimers({ now: ASKED_AT });
});

test.each([
    ["Asia/Seoul", "Asia/Seoul", "2026-11-09T09:00+09:00"],
    [null, "auto", "2026-11-09T08:00+08:00"]
])(
    "after a 400 for the zone %s, it asks in GMT and keeps local hours",
    async (zone, firstAsked, time) => {
        get.mockRejectedValueOnce(refusal(400));
        expect((await fetchIn(zone)).current.time).toBe(time);
        expect(zonesAsked()).toEqual([firstAsked, "GMT"]);
    }
);

test("hours asked for in GMT start on the hour in a half-hour zone too", async () => {
    get.mockRejectedValueOnce(refusal(400));
    const { current, hourly } = await fetchIn("Asia/Kolkata");
    expect(current.time).toBe("2026-11-09T05:00+05:30");
    expect(hourly.filter(({ time }) => !time.endsWith(":00+05:30"))).toEqual([]);
});

test.each([
    [400, "refused", 2],
    [401, "refused", 1],
    [503, "down", 1]
])("a lasting %d is %s, after %d requests", async (status, kind, count) => {
    get.mockRejectedValue(refusal(status));
    await expect(fetchIn("Asia/Seoul")).rejects.toMatchObject({ kind, status });
    expect(get).toHaveBeenCalledTimes(count);
});

test.each([
    ["three days slow", "2026-11-06T09:20+09:00"],
    ["a month fast", "2026-12-09T09:20+09:00"]
])("a sound reply on a clock that is %s blames the clock", async (_, time) => {
    jest.setSystemTime(Date.parse(time));
    await expect(fetchIn("Asia/Seoul")).rejects.toMatchObject({ kind: "clock" });
});

test("a mistake in the app's code is not passed off as the provider's", async () => {
    const mistake = new TypeError("A mistake");
    get.mockRejectedValue(mistake);
    await expect(fetchIn("Asia/Seoul")).rejects.toBe(mistake);
});
