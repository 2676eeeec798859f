import ServiceError from "@/services/ServiceError";

import { snapshotOf } from "@test/weather";

import { phone, unlessHeld } from "./phone";

export const forecastFor = (place, now) =>
    snapshotOf(now, (hour, day) => phone.weather(hour, day, place), place);

export const expectRequests = (count) => expect(phone.requests).toHaveLength(count);

export const weatherProvider = {
    async fetch(lat, lon, timezone) {
        phone.requests.push({ lat, lon });
        await unlessHeld("weather");
        if (!phone.isConnected) throw new ServiceError("unreachable");
        if (phone.providerFailure) throw new ServiceError(phone.providerFailure);
        const place = { lat, lon, timezone: timezone ?? phone.zone };
        return forecastFor(place, new Date().toISOString());
    }
};

export const searchProvider = {
    async get(_, { params }) {
        await unlessHeld("search");
        return { data: { results: phone.towns[params.name] } };
    }
};
