import * as v from "valibot";

const MAX_HOURS = 5000;
const LAST_STAMP = Date.UTC(2200, 0) / 1000;

const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

// One absurd or mistyped value is unknown; it does not cost the whole forecast.
const reading = (schema) => v.fallback(v.nullable(schema), null);

/** The provider's variables, each with the values that it can have on Earth. */
export const VARIABLES = {
    temperature_2m: reading(between(-90, 60)),
    apparent_temperature: reading(between(-120, 80)),
    uv_index: reading(between(0, 20)),
    precipitation_probability: reading(v.pipe(between(0, 100), v.transform(Math.round))),
    weather_code: reading(v.pipe(v.number(), v.integer())),
    wind_speed_10m: reading(between(0, 500)),
    is_day: reading(v.pipe(v.picklist([0, 1]), v.transform(Boolean)))
};

const stamp = between(0, LAST_STAMP);

// The length is checked first, so that an endless list is refused before it is read.
const listOf = (schema) =>
    v.pipe(
        v.custom((list) => Array.isArray(list) && list.length <= MAX_HOURS),
        v.array(schema)
    );

const columns = Object.entries(VARIABLES).map(([name, schema]) => [
    name,
    v.nullish(listOf(schema), null)
]);

export const replySchema = v.object({
    timezone: reading(v.string()),
    current: reading(v.object({ time: stamp, ...VARIABLES })),
    hourly: v.pipe(
        v.object({ time: listOf(stamp), ...Object.fromEntries(columns) }),
        // With unequal lengths, nothing says which hour a value belongs to.
        v.check((hourly) =>
            Object.values(hourly).every(
                (list) => !list || list.length === hourly.time.length
            )
        ),
        v.check(({ time }) =>
            time.every((at, index) => !index || at - time[index - 1] >= 3600)
        )
    )
});
