import { isSame } from "@/state/storage/mergeChanges";
import { logError } from "@/utils/log";
import { readList, writeRecord } from "@/utils/records";

// The phone forgets a notice once it is shown, so the app keeps each one's `{ id, fireAt }`
// to know which mornings have had theirs.

const RECORD = "mornings";

export const readMornings = () => readList(RECORD);

export const recordMornings = async (notices, recorded) => {
    const mornings = notices.map(({ id, fireAt }) => ({ id, fireAt }));
    if (isSame(mornings, recorded)) return;
    await writeRecord(RECORD, mornings).catch((error) =>
        logError("recording the mornings", error)
    );
};
