import { FORECAST_PATH, PLACES_PATH } from "./builds";
import { forecastReply } from "./forecastReply.mjs";

const send = (response, status, text) => response.writeHead(status).end(text);

const answer = (response, reply) => send(response, 200, JSON.stringify(reply));

/** Ways for a request to go wrong, each a function of the response and the right reply. */
export const faults = {
    hang: () => {},
    // After the first byte: before it, Chromium would repeat the request by itself.
    reset: (response) => response.write("{", () => response.destroy()),
    status: (status) => (response) =>
        send(response, status, JSON.stringify({ error: true, reason: "Refused" })),
    html: (response) => send(response, 200, "<html><h1>Sign in to Wi-Fi</h1></html>"),
    cutOff: (response, reply) => send(response, 200, JSON.stringify(reply).slice(0, 900)),
    altered: (alter) => (response, reply) => answer(response, alter(reply)),
    /** Holds each reply back, and adds the function that sends it to `releases`. */
    held: (releases) => (response, reply) => releases.push(() => answer(response, reply))
};

/**
 * One test's forecast and place search, in the Open-Meteo format. The test sets
 * `weather(hour, day, latitude)`, `towns` and `fault`, and reads what was asked.
 */
export function createProvider(clock) {
    const provider = {
        weather: () => ({}),
        towns: [],
        fault: null,
        forecasts: [],
        searches: [],
        spoiled: new Set()
    };

    const route = (log, replyTo) => (request, response) => {
        const query = Object.fromEntries(new URLSearchParams(request.url.split("?")[1]));
        log.push({ ...query, at: clock.now });
        if (provider.fault) provider.spoiled.add(request.url);
        (provider.fault ?? answer)(response, replyTo(query));
    };

    const forecast = ({ timezone, latitude, past_days, forecast_days }) =>
        forecastReply({
            zone: timezone === "auto" ? "Asia/Seoul" : timezone,
            now: clock.now,
            days: Number(past_days) + Number(forecast_days),
            weather: (hour, day) => provider.weather(hour, day, Number(latitude))
        });

    const search = ({ name }) => {
        const results = provider.towns.filter((town) =>
            town.name.toLowerCase().startsWith(name.toLowerCase())
        );
        return results.length ? { results } : {};
    };

    provider.routes = {
        [FORECAST_PATH]: route(provider.forecasts, forecast),
        [PLACES_PATH]: route(provider.searches, search)
    };
    return provider;
}
