import { areaKeys, spellsAreas } from "./areas";
import postalCodes from "./data/postalCodes";
import { fold } from "./fold";

const FIT = { none: 0, abbreviated: 1, begun: 2, whole: 3 };

const regionKey = (country, name) => `${country} ${fold(name)}`;
const POSTAL_CODES = new Map(
    Object.entries(postalCodes).flatMap(([country, regions]) =>
        Object.entries(regions).flatMap(([code, names]) =>
            names.split("/").map((name) => [regionKey(country, name), code])
        )
    )
);

// Where the codes are not known, a guess: MG is Minas Gerais.
const abbreviates = (area, region) =>
    area.length === 2 && region[0] === area[0] && region.includes(area[1], 1);

// Some of the words that were taken for an area may be the rest of this town's name.
const areaLeftFor = (town, { name, area }) => {
    const [typed, own] = [fold(name + area), fold(town.name)];
    if (own.startsWith(typed)) return "";
    const takesMore = typed.startsWith(own) && own.length > fold(name).length;
    return takesMore ? typed.slice(own.length) : fold(area);
};

const fitOf = (town, search) => {
    const area = search.strict ? areaLeftFor(town, search) : fold(search.area);
    if (!area) return FIT.whole;
    const code = POSTAL_CODES.get(regionKey(town.country_code, town.admin1)) ?? "";
    const keys = areaKeys(
        [town.admin1, town.admin2, town.country, code],
        town.country_code
    );
    if (spellsAreas(area, keys, { unfinished: false })) return FIT.whole;
    if (spellsAreas(area, keys, { unfinished: true })) return FIT.begun;
    return !code && abbreviates(area, fold(town.admin1)) ? FIT.abbreviated : FIT.none;
};

const rate = ({ search, towns }) =>
    towns
        .filter((town) => search.countries?.includes(town.country_code) ?? true)
        .map((town, order) => ({
            search,
            town,
            order,
            fit: fitOf(town, search),
            exact: Number(fold(town.name) === fold(search.name))
        }))
        .filter(({ fit }) => !search.strict || fit !== FIT.none);

const isFoundTwice = (first, second) =>
    first.search !== second.search &&
    first.town.latitude === second.town.latitude &&
    first.town.longitude === second.town.longitude;

/**
 * The towns of some `{ search, towns }` replies, each once and with `isInArea`: those in
 * the area asked for first, then exact names, then the provider's own order.
 */
export default function rankTowns(replies) {
    return replies
        .flatMap(rate)
        .sort((a, b) => b.fit - a.fit || b.exact - a.exact || a.order - b.order)
        .filter(
            (each, at, all) => !all.slice(0, at).some((was) => isFoundTwice(was, each))
        )
        .map(({ town, fit }) => ({ ...town, isInArea: fit !== FIT.none }));
}
