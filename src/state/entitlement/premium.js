import { twoDigits } from "@/utils/time";

export const FREE_NOTIFY_TIME = "07:00";
export const EARLIEST_NOTIFY_TIME = "04:00";
export const LATEST_NOTIFY_TIME = "11:00";

/** Every time that Premium can choose: five-minute steps between the two limits. */
export const NOTIFY_TIMES = Array.from(
    { length: 24 * 12 },
    (_, step) => `${twoDigits(Math.floor(step / 12))}:${twoDigits((step % 12) * 5)}`
).filter((time) => time >= EARLIEST_NOTIFY_TIME && time <= LATEST_NOTIFY_TIME);

/** Premium holds, offline too, until it expires. */
export const isPremiumAt = ({ isPremium, expiresAt }, instant) =>
    isPremium && expiresAt !== null && instant < Date.parse(expiresAt);
