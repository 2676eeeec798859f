/** Calls `listener` once the next frame is on screen. Gives a function that cancels it. */
export default function afterPaint(listener) {
    let timer;
    const frame = requestAnimationFrame(() => {
        timer = setTimeout(listener);
    });
    return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
    };
}
