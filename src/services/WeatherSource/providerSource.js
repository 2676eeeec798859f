import env from "@/env";
import askProvider from "@/services/askProvider";
import { logError } from "@/utils/log";

import readReply from "./readReply";
import { VARIABLES } from "./replySchema";

const toTwoDecimals = (degrees) => Math.round(degrees * 100) / 100;
const variables = Object.keys(VARIABLES).join(",");

const ask = async (place, askedZone) => {
    const body = await askProvider(env.forecastUrl, {
        latitude: place.lat,
        longitude: place.lon,
        timezone: askedZone,
        // The provider's own labels and days ignore a clock change; Unix time cannot.
        timeformat: "unixtime",
        past_days: 1,
        forecast_days: 8,
        current: variables,
        hourly: variables
    });
    return readReply(body, place, Date.now());
};

export default {
    async fetch(exactLat, exactLon, timezone, { phoneZone } = {}) {
        // About a kilometre: enough for weather, too coarse to give away an address.
        const [lat, lon] = [exactLat, exactLon].map(toTwoDecimals);
        try {
            return await ask({ lat, lon, timezone }, timezone ?? "auto");
        } catch (error) {
            // A zone that the server does not know is a 400. It always knows GMT.
            if (error.status !== 400) throw error;
            logError("asking for the weather in its own time zone", error);
            return ask({ lat, lon, timezone: timezone ?? phoneZone }, "GMT");
        }
    }
};
