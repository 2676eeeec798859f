/**
 * A browser answers a second click by itself: it selects text, moves the focus and
 * follows links. So the spot is covered, above any sheet, for as long as it is held.
 */
export default function holdSpot({ x, y, reach, duration }, onEnd) {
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
    // Unlike a timer, an animation starts with the frame that shows what the tap did.
    cover.animate(null, duration).onfinish = () => {
        cover.remove();
        onEnd();
    };
}
