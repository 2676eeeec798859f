export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

// A Thursday morning in Seoul, in a month with no season.
const START = "2026-11-12T09:00+09:00";

/** The page's time. It stands still until a test moves it, while timers run as usual. */
export async function startClock(page) {
    const clock = {
        async set(time) {
            clock.now = new Date(time).getTime();
            await page.clock.setFixedTime(clock.now);
        },
        /** Moves on, and fires the timers that fall due. */
        async pass(duration) {
            // A request that began between the two moves would time out at once.
            await page.clock.pauseAt(clock.now);
            await clock.set(clock.now + duration);
            await page.clock.fastForward(duration);
            await page.clock.resume();
        }
    };
    await clock.set(START);
    return clock;
}
