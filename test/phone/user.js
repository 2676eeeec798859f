import { SEOUL, SETTINGS, premiumUntil } from "@test/weather";

import { MORNING, phone } from "./phone";
import { forecastFor } from "./provider";
import { storeRecord } from "./storage";

export const savedPlace = (name, lat, lon, timezone = "Asia/Seoul") => ({
    id: name.toLowerCase(),
    name,
    lat,
    lon,
    timezone,
    createdAt: "2026-01-01T00:00:00.000Z"
});

export const seoul = savedPlace("Seoul", SEOUL.lat, SEOUL.lon);
export const busan = savedPlace("Busan", 35.18, 129.08);
export const auckland = savedPlace("Auckland", -36.85, 174.76, "Pacific/Auckland");

const KM_PER_DEGREE = 111.2;
export const northOfSeoul = (km) => ({
    lat: seoul.lat + km / KM_PER_DEGREE,
    lon: seoul.lon
});

export const spotOf = ({ lat, lon }) => ({ lat, lon });

/** Weather that tells two places apart: 25 °C in Busan, 15 °C elsewhere. */
export const warmInBusan = (_, __, { lat }) =>
    lat === busan.lat ? { feelsLikeC: 25 } : {};

/** Someone past onboarding, with the first of `places` active and seasons off. */
export const givenUser = ({ places = [seoul], ...settings } = {}) => {
    storeRecord("places", places);
    storeRecord("settings", {
        ...SETTINGS,
        notifyEnabled: false,
        activeLocationId: places[0]?.id ?? "current",
        ...settings
    });
    if (settings.notifyEnabled) phone.permissions.notifications = "granted";
};

export const givenCache = (place, fetchedAt = MORNING) =>
    storeRecord(`snapshot/${place.id}`, forecastFor(place, fetchedAt));

/** Someone who uses the current location, which was Seoul at `fetchedAt`. */
export const givenCurrentLocation = (fetchedAt, settings) => {
    phone.permissions.location = "granted";
    givenUser({ places: [], activeLocationId: "current", ...settings });
    givenCache({ ...seoul, id: "current" }, fetchedAt);
};

export const givenPremium = (until = "2027-06-01T00:00Z") => {
    const entitlement = premiumUntil(new Date(until).toISOString());
    const { productId, expiresAt } = entitlement;
    storeRecord("entitlement", entitlement);
    storeRecord("purchases", { productId, expiresAt });
};
