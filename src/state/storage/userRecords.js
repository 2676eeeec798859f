import { parse, safeParse } from "valibot";

import { readRecord } from "@/utils/records";

import { entitlementSchema, placeSchema, settingsSchema } from "./schemas";

/** Each makes its part of the state from stored data: defaults in, invalid places out. */
export const RECORD_PARSERS = {
    places: (rows = []) =>
        rows
            .map((row) => safeParse(placeSchema, row))
            .filter(({ success }) => success)
            .map(({ output }) => output),
    entitlement: (fields = {}) => parse(entitlementSchema, fields),
    settings: (fields = {}) => parse(settingsSchema, fields)
};

/** In the order of writing: settings point at a place, so the places go first. */
export const USER_RECORDS = Object.keys(RECORD_PARSERS);

export const isWhole = ({ status }) => status === "ok" || status === "missing";

/** A record's `status` and stored `data`, and the `value` that the state takes from it. */
export const readUserRecord = async (name) => {
    const { status, data } = await readRecord(name);
    const isList = name === "places";
    if (data && Array.isArray(data) !== isList)
        return { status: "damaged", value: RECORD_PARSERS[name]() };
    const value = RECORD_PARSERS[name](data);
    const hasLosses = isList && value.length < data?.length;
    return { status: hasLosses ? "damaged" : status, data, value };
};
