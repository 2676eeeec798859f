import { areaKeys, spellsAreas } from "./areas";
import { fold } from "./fold";

const FIT = { none: 0, abbreviated: 1, spelled: 2 };

// The provider has no postal codes for states, but TX, KY and ME all follow this rule.
const abbreviates = (area, region) =>
    area.length === 2 && region[0] === area[0] && region.includes(area[1], 1);

const fitOf = (town, area) => {
    const keys = areaKeys([town.admin1, town.admin2, town.country], town.country_code);
    if (spellsAreas(area, keys, { unfinished: true })) return FIT.spelled;
    return abbreviates(area, fold(town.admin1)) ? FIT.abbreviated : FIT.none;
};

/** Towns in the area asked for first, then exact names, then the provider's own order. */
export default function rankTowns(towns, { name, area, strict }) {
    return towns
        .map((town, order) => ({
            town,
            order,
            fit: fitOf(town, fold(area)),
            exact: Number(fold(town.name) === fold(name))
        }))
        .filter(({ fit }) => !strict || fit !== FIT.none)
        .sort((a, b) => b.fit - a.fit || b.exact - a.exact || a.order - b.order)
        .map(({ town }) => town);
}
