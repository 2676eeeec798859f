const CALM = {
    temperature_2m: 15,
    apparent_temperature: 14,
    uv_index: 1,
    precipitation_probability: 0,
    weather_code: 0,
    wind_speed_10m: 5,
    is_day: 1
};

export const ASKED_AT = Date.parse("2026-11-09T09:20+09:00");

/** A forecast for Seoul. `rows` holds what differs from a calm day, by index. */
export const replyOf = (
    rows = {},
    { start = "2026-11-08T00:00+09:00", length = 216 } = {}
) => {
    const column = (valueAt) => Array.from({ length }, (_, index) => valueAt(index));
    const columns = Object.keys(CALM).map((name) => [
        name,
        column((index) => ({ ...CALM, ...rows[index] })[name])
    ]);
    return {
        timezone: "Asia/Seoul",
        hourly: {
            time: column((index) => Date.parse(start) / 1000 + index * 3600),
            ...Object.fromEntries(columns)
        }
    };
};

export const replyWithColumns = (columns) => ({
    ...replyOf(),
    hourly: { ...replyOf().hourly, ...columns }
});
