import env from "@/env";
import askProvider from "@/services/askProvider";

import readReply from "./readReply";
import { VARIABLES } from "./replySchema";

const toTwoDecimals = (degrees) => Math.round(degrees * 100) / 100;

export default {
    async fetch(exactLat, exactLon, timezone) {
        // About a kilometre: enough for weather, too coarse to give away an address.
        const [lat, lon] = [exactLat, exactLon].map(toTwoDecimals);
        const variables = Object.keys(VARIABLES).join(",");
        const body = await askProvider(env.forecastUrl, {
            latitude: lat,
            longitude: lon,
            timezone: timezone ?? "auto",
            // The provider's own labels and days ignore a clock change; Unix time cannot.
            timeformat: "unixtime",
            past_days: 1,
            forecast_days: 8,
            current: variables,
            hourly: variables
        });
        return readReply(body, { lat, lon, timezone }, Date.now());
    }
};
