import env from "@/env";

import findBundled from "./findBundled";
import findLocally from "./local";
import nearestCity from "./nearestCity";
import findWithProvider from "./real";

/**
 * Every match as `{ name, region, country, lat, lon, timezone }`, bundled cities first.
 * The provider's may add `district`, and `heightM` for a high island.
 */
const find = (query, options) =>
    env.placesUrl ? findWithProvider(query, options) : findLocally(query, options);

export default { find, findBundled, nearestCity };
