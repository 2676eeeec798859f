import env from "@/env";
import { distanceKm } from "@/utils/distance";

import askProvider from "../askProvider";
import findBundled from "./findBundled";
import { fold } from "./fold";
import planSearches from "./planSearches";
import rankTowns from "./rankTowns";
import readTowns from "./readTowns";

const RESULT_COUNT = 10;
const SAME_SPOT_KM = 1;
const SAME_CITY_KM = 30;

const askForTowns = async (query, appLanguage) => {
    for (const search of planSearches(query, appLanguage)) {
        const { name, language } = search;
        const reply = await askProvider(env.placesUrl, {
            name,
            count: RESULT_COUNT,
            language
        });
        const towns = rankTowns(readTowns(reply), search);
        if (towns.length > 0) return towns;
    }
    return [];
};

const toPlace = (town) => ({
    name: town.name,
    region: fold(town.admin1) === fold(town.name) ? "" : town.admin1,
    country: town.country,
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

export default async function findWithProvider(query, { language } = {}) {
    const bundled = findBundled(query, { language });
    const places = (await askForTowns(query, language)).map(toPlace);
    return [
        ...bundled,
        ...places.filter((place) => !bundled.some((city) => repeats(place, city)))
    ];
}
