import { distanceKm } from "@/utils/distance";

import cities from "./data/cities";
import { NAME_ORDER } from "./findBundled";

const NEAR_KM = 50;

/** The names, by language, of the closest bundled city within 50 km; or null. */
export default function nearestCity(spot) {
    const [closest] = cities
        .map((city) => ({ names: city.names, km: distanceKm(city, spot) }))
        .filter(({ km }) => km <= NEAR_KM)
        .sort((first, second) => first.km - second.km);
    return closest
        ? Object.fromEntries(NAME_ORDER.map((code, at) => [code, closest.names[at]]))
        : null;
}
