import { isKnownZone } from "@/utils/time";

import findBundled from "../findBundled";
import cities from "./cities";
import countries from "./countries";
import regions from "./regions";

const word = expect.stringMatching(/^\S/);
const SIX_NAMES = [
    expect.stringMatching(/[a-z]/),
    expect.stringMatching(/^[가-힣 ]+$/),
    expect.stringMatching(/[\u3041-\u9fff]/),
    expect.stringMatching(/^[\u4e00-\u9fff-]+$/),
    word,
    word
];

test("there are about 200 cities, each at a spot of its own", () => {
    expect(cities.length).toBeGreaterThanOrEqual(190);
    expect(new Set(cities.map(({ lat, lon }) => `${lat},${lon}`)).size).toBe(
        cities.length
    );
});

test.each(cities.map((city) => [city.names[0], city]))(
    "%s has six names and a known zone, and is found by each name",
    (_, { names, aliases = [], region, country, lat, lon, timezone }) => {
        expect(names).toEqual(SIX_NAMES);
        expect(region ? regions[region] : names).toEqual(SIX_NAMES);
        expect(countries[country].slice(0, 6)).toEqual(Array(6).fill(word));
        expect(isKnownZone(timezone)).toBe(true);
        for (const name of [...names, ...aliases]) {
            // Two cities at most share a name.
            expect(findBundled(name).slice(0, 2)).toContainEqual(
                expect.objectContaining({ lat, lon, timezone })
            );
        }
    }
);

test.each([
    ["Toronto", "America/Toronto"],
    ["Melbourne", "Australia/Melbourne"],
    ["Moscow", "Europe/Moscow"],
    ["Berlin", "Europe/Berlin"],
    ["Rio de Janeiro", "America/Sao_Paulo"],
    ["Mumbai", "Asia/Kolkata"],
    ["Auckland", "Pacific/Auckland"],
    ["Los Angeles", "America/Los_Angeles"],
    ["Sapporo", "Asia/Tokyo"],
    ["Lyon", "Europe/Paris"],
    ["Valencia", "Europe/Madrid"],
    ["Montréal", "America/Toronto"],
    ["Kathmandu", "Asia/Kathmandu"]
])("%s keeps the time of %s", (name, timezone) => {
    expect(findBundled(name)[0]).toMatchObject({ name, timezone });
});
