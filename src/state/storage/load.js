import { parse, safeParse } from "valibot";

import { loadLanguage } from "@/i18n/translator";
import readClock from "@/state/device/readClock";
import { CURRENT } from "@/state/places/slice";
import { readRecord } from "@/utils/records";

import { entitlementSchema, placeSchema, settingsSchema } from "./schemas";
import { readSnapshot } from "./snapshots";

/** In the order of writing: settings point at a place, so the places go first. */
export const USER_RECORDS = ["places", "entitlement", "settings"];

const isWhole = ({ status }) => status === "ok" || status === "missing";

// Only the places are a list.
const readUserRecord = async (name) => {
    const record = await readRecord(name);
    const isMisshapen = record.data && Array.isArray(record.data) !== (name === "places");
    return isMisshapen ? { status: "damaged" } : record;
};

const fieldsOf = (schema, { data = {} }) => parse(schema, data);

const placesOf = ({ data: rows = [] }) => {
    const places = rows
        .map((row) => safeParse(placeSchema, row))
        .filter(({ success }) => success)
        .map(({ output }) => output);
    return { places, hasLosses: places.length < rows.length };
};

/**
 * Reads what launch needs. `unread` names the records that could not be read whole, and
 * `problem` is the key of what to tell the user.
 */
export default async function load() {
    const results = await Promise.all(USER_RECORDS.map(readUserRecord));
    const records = Object.fromEntries(
        USER_RECORDS.map((name, index) => [name, results[index]])
    );

    const { places, hasLosses } = placesOf(records.places);
    if (hasLosses) records.places.status = "damaged";
    const settings = fieldsOf(settingsSchema, records.settings);
    if (!isWhole(records.settings) && !records.settings.data && places.length) {
        // Whoever has places has been through onboarding.
        Object.assign(settings, { onboarded: true, activeLocationId: places[0].id });
    }

    const ids = [...places.map(({ id }) => id), CURRENT];
    const key = ids.includes(settings.activeLocationId)
        ? settings.activeLocationId
        : ids[0];
    const [snapshot, hasLanguage] = await Promise.all([
        readSnapshot(key),
        loadLanguage(settings.language).then(
            () => true,
            () => false
        )
    ]);

    const unread = USER_RECORDS.filter((name) => !isWhole(records[name]));
    const broken = unread.find((name) => records[name].status !== "newer");
    return {
        state: {
            settings,
            places,
            entitlement: fieldsOf(entitlementSchema, records.entitlement),
            snapshots: { [key]: snapshot },
            clock: readClock()
        },
        unread,
        isIntact: results.every(({ status }) => status !== "failed"),
        problem: broken
            ? `failure.record.${broken}`
            : hasLanguage
              ? null
              : "failure.language"
    };
}
