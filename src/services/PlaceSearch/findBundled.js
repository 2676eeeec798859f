import ServiceError from "../ServiceError";
import countries from "./data/countries";
import regions from "./data/regions";
import matchCities from "./matchCities";

const MAX_QUERY_LENGTH = 100;
const MAX_RESULTS = 8;
export const NAME_ORDER = ["en", "ko", "ja", "zh-Hans", "es", "fr"];
const ENGLISH = 0;

const regionOf = ({ names, region }, column) => {
    if (!region) return "";
    // English tells that 뉴욕주 repeats 뉴욕.
    const repeatsName = [ENGLISH, column].some((at) => regions[region][at] === names[at]);
    return repeatsName ? "" : regions[region][column];
};

/** The bundled cities that match, named in `language`. Fast enough for each keystroke. */
export default function findBundled(query, { language } = {}) {
    if ([...query].length > MAX_QUERY_LENGTH) throw new ServiceError("tooLong");

    const column = Math.max(ENGLISH, NAME_ORDER.indexOf(language));
    return matchCities(query, MAX_RESULTS).map((city) => ({
        name: city.names[column],
        region: regionOf(city, column),
        country: countries[city.country][column],
        lat: city.lat,
        lon: city.lon,
        timezone: city.timezone
    }));
}
