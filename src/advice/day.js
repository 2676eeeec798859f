import { addDays, hourOf } from "@/utils/time";

import { NIGHT, partsOf } from "./calendar";
import { effectiveTemp } from "./conditions";
import { seasonsOn } from "./seasons";
import { isHomeNextDay, isInYesterdaysOuting, showsNow } from "./wearer";

const beforeHome = (hours, { homeHour }) =>
    hours.filter(({ time }) => hourOf(time) < homeHour);

/** Every hour from leaving on `date` until coming home. */
export const outingOn = ({ hoursOn }, date, wearer) => {
    const fromLeaving = hoursOn(date).filter(
        ({ time }) => hourOf(time) >= wearer.leaveHour
    );
    return isHomeNextDay(wearer)
        ? [...fromLeaving, ...beforeHome(hoursOn(addDays(date, 1)), wearer)]
        : beforeHome(fromLeaving, wearer);
};

/**
 * One local day of an outlook, for one wearer. `hoursOut` are the hours of the outing
 * that are not over; today, that is yesterday's outing for as long as it is under way.
 */
export const dayOf = (outlook, date, wearer) => {
    const { present } = outlook;
    const isToday = date === outlook.today;
    const hours = outlook.hoursOn(date);
    const hoursLeft = outlook.hoursLeftOn(date);
    const outing = outingOn(outlook, date, wearer);
    const isStillOut = isToday && isInYesterdaysOuting(present.time, wearer);
    return {
        outlook,
        date,
        wearer,
        isToday,
        isStillOut,
        showsNow: isToday && showsNow(present.time, wearer),
        hours,
        hoursLeft,
        outing,
        hoursOut: isStillOut
            ? beforeHome(hoursLeft, wearer)
            : outing.filter(({ at }) => at >= present.at),
        periods: partsOf(hours).filter(({ name }) => name !== NIGHT.name),
        seasons: seasonsOn(date, wearer, outlook.spot),
        effTempOf: (weather) => effectiveTemp(weather, wearer.coldSensitivity)
    };
};

/** A day that is still in yesterday's outing, seen as the one ahead. */
export const shiftAheadOf = (day) => ({
    ...day,
    isToday: false,
    isStillOut: false,
    showsNow: false,
    hoursOut: day.outing
});
