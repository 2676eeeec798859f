/** On a phone only the app's own controls answer a tap, so there is nothing to cover. */
export default function holdSpot({ duration }, onEnd) {
    setTimeout(onEnd, duration);
}
