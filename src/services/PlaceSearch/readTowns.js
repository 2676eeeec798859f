import * as v from "valibot";

import plainText from "@/utils/plainText";
import { isKnownZone } from "@/utils/time";

import ServiceError from "../ServiceError";

/** The most that the provider gives. */
export const MAX_ROWS = 100;
const MAX_TEXT_LENGTH = 100;
const TOWN_OR_ISLAND = /^(PPL|ISL)/;

const text = v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH), v.transform(plainText));

// The provider leaves out whatever is empty or zero, even `results` and coordinates.
const label = v.fallback(text, "");
const degrees = (limit) =>
    v.optional(v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit)), 0);

const Reply = v.pipe(
    v.unknown(),
    v.check((reply) => !Array.isArray(reply) && !reply?.error),
    v.object({ results: v.optional(v.array(v.unknown()), []) })
);

const Town = v.pipe(
    v.object({
        name: v.pipe(text, v.nonEmpty()),
        feature_code: v.pipe(v.string(), v.regex(TOWN_OR_ISLAND)),
        latitude: degrees(90),
        longitude: degrees(180),
        elevation: v.fallback(v.pipe(v.number(), v.maxValue(9000)), 0),
        timezone: v.custom(isKnownZone),
        admin1: label,
        admin2: label,
        country: label,
        country_code: v.fallback(v.pipe(v.string(), v.length(2)), "")
    }),
    // No town lies at 0, 0: such a row has lost its position.
    v.check(({ latitude, longitude }) => latitude !== 0 || longitude !== 0)
);

/** The usable towns and islands in a search reply. A bad row costs only itself. */
export default function readTowns(body) {
    const reply = v.safeParse(Reply, body);
    if (!reply.success) throw new ServiceError("unreadable");
    return reply.output.results
        .slice(0, MAX_ROWS)
        .map((row) => v.safeParse(Town, row))
        .filter((town) => town.success)
        .map((town) => town.output);
}
