import Feather from "@expo/vector-icons/Feather";
import light from "@fontsource/roboto/files/roboto-latin-300-normal.woff2";
import regular from "@fontsource/roboto/files/roboto-latin-400-normal.woff2";
import medium from "@fontsource/roboto/files/roboto-latin-500-normal.woff2";

// The Latin cuts are a seventh of the size, and the browser swaps them in by itself.
const FACES = [
    ["Roboto-Light", light, "swap"],
    ["Roboto-Regular", regular, "swap"],
    ["Roboto-Medium", medium, "swap"],
    ...Object.entries(Feather.font)
];

for (const [name, url, display = "block"] of FACES) {
    const face = new FontFace(name, `url("${url}")`, { display });
    document.fonts.add(face);
    // Fetched now, they are there for the first layout. If not, the system's font will do.
    face.load().catch(() => {});
}

/** A page has no splash to hold, so the outfit does not wait for its fonts. */
export default function useAppFonts() {
    return true;
}
