// The hours that an outfit's accessories come from.

/** Until midnight or the outing's end, whichever is later; in yesterday's, until its end. */
export const nowSpan = ({ isStillOut, hoursLeft, hoursOut }) =>
    isStillOut ? hoursOut : [...new Set([...hoursLeft, ...hoursOut])];

/** Today's holds the present hour too, for someone who steps out early. It comes last. */
export const allDaySpan = ({ isToday, hoursOut, outlook }) =>
    isToday ? [...new Set([...hoursOut, outlook.present])] : hoursOut;

export const firstSpan = (day) => (day.showsNow ? nowSpan(day) : allDaySpan(day));
