import iconFont from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf";
import light from "@fontsource/roboto/files/roboto-latin-300-normal.woff2";
import regular from "@fontsource/roboto/files/roboto-latin-400-normal.woff2";
import medium from "@fontsource/roboto/files/roboto-latin-500-normal.woff2";

// The Latin cuts are a seventh of the size, and the browser swaps them in by itself.
const FILES = {
    "Roboto-Light": light,
    "Roboto-Regular": regular,
    "Roboto-Medium": medium
};

for (const [name, url] of Object.entries(FILES)) {
    document.fonts.add(new FontFace(name, `url("${url}")`, { display: "swap" }));
}
document.fonts.add(new FontFace("Feather", `url("${iconFont}")`, { display: "block" }));

/** A page has no splash to hold, so the outfit does not wait for its fonts. */
export default function useAppFonts() {
    return true;
}
