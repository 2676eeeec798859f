const SLICE = 50;

/**
 * A browser answers a second click by itself: it selects text, moves the focus and
 * follows links. So the spot is covered, above any sheet, for as long as it is held.
 */
export default async function holdSpot({ x, y, reach, duration }, onEnd) {
    const cover = document.createElement("div");
    Object.assign(cover.style, {
        position: "fixed",
        zIndex: 10000,
        left: `${x - reach}px`,
        top: `${y - reach}px`,
        padding: `${reach}px`,
        cursor: "pointer",
        touchAction: "manipulation"
    });
    // A touch that began on the cover must not turn into a click after it has gone.
    for (const type of ["mousedown", "touchend"])
        cover.addEventListener(type, (event) => event.preventDefault());
    document.body.append(cover);
    // Timed by frames, in slices, so that a slow screen cannot use up the whole time while
    // the second tap waits its turn.
    for (let held = 0; held < duration; held += SLICE)
        await cover.animate(null, SLICE).finished;
    cover.remove();
    onEnd();
}
