import env from "@/env";
import { distanceKm } from "@/utils/distance";

import askProvider from "../askProvider";
import findBundled from "./findBundled";
import { fold } from "./fold";
import planSearches from "./planSearches";
import rankTowns from "./rankTowns";
import readTowns, { MAX_ROWS } from "./readTowns";

const MAX_RESULTS = 10;
const SAME_SPOT_KM = 1;
const SAME_CITY_KM = 30;
// An island's point can be its summit, whose weather is not the coast's.
const HIGH_ISLAND_M = 500;

const ask = async (search) => {
    const { name, language, area } = search;
    // The town in the area asked for can be far down the provider's list.
    const count = area ? MAX_ROWS : MAX_RESULTS;
    const reply = await askProvider(env.placesUrl, { name, count, language });
    return { search, towns: readTowns(reply) };
};

/** The towns of the first round that finds one in the area, else of the first with any. */
const askForTowns = async (query, { signal, ...languages }) => {
    let elsewhere = [];
    for (const round of planSearches(query, languages)) {
        if (signal?.aborted) break;
        const towns = rankTowns(await Promise.all(round.map(ask)));
        if (towns[0]?.isInArea) return towns;
        if (elsewhere.length === 0) elsewhere = towns;
    }
    return elsewhere;
};

const unlessItRepeats = (label, ...others) =>
    others.some((other) => fold(other) === fold(label)) ? "" : label;

const isHighIsland = (town) =>
    town.feature_code.startsWith("ISL") && town.elevation > HIGH_ISLAND_M;

const toPlace = (town) => ({
    name: town.name,
    district: unlessItRepeats(town.admin2, town.admin1) || undefined,
    region: unlessItRepeats(town.admin1, town.name),
    country: town.country,
    heightM: isHighIsland(town) ? town.elevation : undefined,
    lat: town.latitude,
    lon: town.longitude,
    timezone: town.timezone
});

// The provider may name the city in another language, or put its centre elsewhere.
const repeats = (place, city) => {
    const distance = distanceKm(place, city);
    if (distance > SAME_CITY_KM) return false;
    return (
        distance <= SAME_SPOT_KM ||
        findBundled(place.name).some(
            ({ lat, lon }) => lat === city.lat && lon === city.lon
        )
    );
};

export default async function findWithProvider(query, options = {}) {
    const bundled = findBundled(query, options);
    const towns = await askForTowns(query, options);
    const places = towns.slice(0, MAX_RESULTS).map(toPlace);
    return [
        ...bundled,
        ...places.filter((place) => !bundled.some((city) => repeats(place, city)))
    ];
}
