import axios from "axios";
import { once } from "node:events";
import { createServer } from "node:http";

import env from "@/env";

import WeatherSource from ".";
import ServiceError from "../ServiceError";
import { ASKED_AT, replyOf, replyWithColumns } from "./fixtures";

jest.mock("@/env", () => ({}));

const server = createServer();

beforeAll(async () => {
    // A proxy set on the machine must not come between the test and its own server.
    axios.defaults.proxy = false;
    await once(server.listen(0, "127.0.0.1"), "listening");
    env.forecastUrl = `http://127.0.0.1:${server.address().port}/v1/forecast`;
});
beforeEach(() => {
    env.providerKey = undefined;
    jest.useFakeTimers({ now: ASKED_AT, doNotFake: ["nextTick", "setImmediate"] });
});
afterEach(() => server.closeAllConnections());
afterAll(() => once(server.close(), "close"));

/** Starts a fetch and gives the server's side of it. `outcome` is a snapshot or an error. */
const ask = async (timezone = "Asia/Seoul") => {
    const outcome = WeatherSource.fetch(37.566535, 126.977969, timezone).catch(
        (error) => error
    );
    const [request, response] = await once(server, "request");
    response.setHeader("Connection", "close");
    return { outcome, response, url: new URL(request.url, env.forecastUrl) };
};

const answer = async (body, { status = 200, timezone } = {}) => {
    const { outcome, response, url } = await ask(timezone);
    response
        .writeHead(status)
        .end(typeof body === "string" ? body : JSON.stringify(body));
    return { url, result: await outcome };
};

const expectFailure = (result, kind) => {
    expect(result).toBeInstanceOf(ServiceError);
    expect(result.kind).toBe(kind);
};

test("asks for nine days in Unix time, at two decimals, and for nothing else", async () => {
    const { url, result } = await answer(replyOf());
    const variables =
        "temperature_2m,apparent_temperature,uv_index,precipitation_probability," +
        "weather_code,wind_speed_10m,is_day";
    expect(url.pathname).toBe("/v1/forecast");
    expect(Object.fromEntries(url.searchParams)).toEqual({
        latitude: "37.57",
        longitude: "126.98",
        timezone: "Asia/Seoul",
        timeformat: "unixtime",
        past_days: "1",
        forecast_days: "8",
        current: variables,
        hourly: variables
    });
    expect(result).toMatchObject({
        source: "provider",
        attribution: "Weather data by Open-Meteo.com",
        fetchedAt: "2026-11-09T00:20:00.000Z",
        lat: 37.57,
        lon: 126.98
    });
});

test("sends the key when one is set", async () => {
    env.providerKey = "a&b c";
    expect((await answer(replyOf())).url.searchParams.get("apikey")).toBe("a&b c");
});

test("lets the provider name the current location's zone", async () => {
    const { url, result } = await answer(
        { ...replyOf(), timezone: "Asia/Tokyo" },
        { timezone: null }
    );
    expect([url.searchParams.get("timezone"), result.timezone]).toEqual([
        "auto",
        "Asia/Tokyo"
    ]);
});

test.each([
    [401, "refused"],
    [429, "busy"],
    [500, "down"],
    [503, "down"]
])("status %d is %s, whatever the body", async (status, kind) => {
    expectFailure((await answer(replyOf(), { status })).result, kind);
});

test.each([
    ["never answers", () => {}],
    ["stops half way", (response) => response.write('{"hourly":')]
])("a server that %s is given up after 15 seconds", async (_, stall) => {
    const { outcome, response } = await ask();
    stall(response);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(await Promise.race([outcome, "waiting"])).toBe("waiting");
    await jest.advanceTimersByTimeAsync(1);
    expectFailure(await outcome, "slow");
});

test.each([
    ["before the reply", (response) => response.socket.resetAndDestroy()],
    ["during it", (response) => response.write("{", () => response.destroy())]
])("a connection lost %s is unreachable", async (_, drop) => {
    const { outcome, response } = await ask();
    drop(response);
    expectFailure(await outcome, "unreachable");
});

const { hourly } = replyOf();
const everyHour = (value) => hourly.time.map(() => value);

test.each([
    ["nothing", ""],
    ["HTML", "<html><body>Sign in to this network</body></html>"],
    ["cut-off JSON", JSON.stringify(replyOf()).slice(0, 900)],
    ["null", null],
    ["an error object", { error: true, reason: "Cannot read" }],
    ["empty arrays", replyOf({}, { length: 0 })],
    ["arrays of different lengths", replyWithColumns({ uv_index: [1, 2] })],
    ["no temperatures", replyWithColumns({ temperature_2m: everyHour(null) })],
    ["strings for temperatures", replyWithColumns({ temperature_2m: everyHour("15") })],
    ["absurd temperatures", replyWithColumns({ temperature_2m: everyHour(288) })],
    ["strings for times", replyWithColumns({ time: hourly.time.map(String) })],
    ["absurd times", replyWithColumns({ time: hourly.time.map((at) => at * 1e9) })],
    ["times out of order", replyWithColumns({ time: [...hourly.time].reverse() })],
    ["5,001 hours", replyOf({}, { length: 5001 })],
    ["an unknown zone", { ...replyOf(), timezone: "Mars/Olympus" }],
    ["no zone", { hourly }]
])("a 200 with %s is unreadable", async (_, body) => {
    expectFailure((await answer(body, { timezone: null })).result, "unreadable");
});

test("5,000 hours are still read", async () => {
    expect((await answer(replyOf({}, { length: 5000 }))).result.daily).toHaveLength(5);
});
