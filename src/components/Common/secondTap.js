import holdSpot from "./holdSpot";

// The second half of a double tap comes within this many milliseconds and points.
const MOMENT = 350;
const REACH = 24;

let guarded = null;

// A key or a screen reader has no spot. A browser tells its click by a count of 0.
const spotOf = (event) => {
    const { pageX: x, pageY: y, detail: clickCount } = event?.nativeEvent ?? {};
    return x === undefined || clickCount === 0 ? null : { x, y };
};

/** For a moment, makes every tap where this one fell a second tap, whatever it hits. */
export const guardSpot = (event) => {
    const spot = spotOf(event);
    if (!spot) return;
    guarded = spot;
    holdSpot({ ...spot, reach: REACH, duration: MOMENT }, () => {
        if (guarded === spot) guarded = null;
    });
};

export const isSecondTap = (event) => {
    const spot = spotOf(event);
    return (
        Boolean(guarded && spot) &&
        Math.hypot(spot.x - guarded.x, spot.y - guarded.y) < REACH
    );
};
