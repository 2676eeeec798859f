import { Roboto_300Light } from "@expo-google-fonts/roboto/300Light";
import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import Feather from "@expo/vector-icons/Feather";
import { loadAsync, useFonts } from "expo-font";

import { logError } from "@/utils/log";

const FONTS = {
    "Roboto-Light": Roboto_300Light,
    "Roboto-Regular": Roboto_400Regular,
    "Roboto-Medium": Roboto_500Medium,
    ...Feather.font
};

export const loadFonts = () =>
    loadAsync(FONTS).catch((error) => logError("loading the fonts", error));

/** True once text can be drawn. If a font fails, the system's will do. */
export default function useAppFonts() {
    const [isLoaded, error] = useFonts(FONTS);
    return isLoaded || Boolean(error);
}
