import { Stack } from "expo-router";

import { colors } from "@/utils/theme";

import Frame from "./Frame";
import { TABS } from "./tabs";

const optionsFor = ({ route }) => ({
    headerShown: false,
    contentStyle: { backgroundColor: colors.night },
    animation: TABS.some(({ name }) => name === route.name) ? "none" : "default"
});

// Each screen brings its own sky, so that it can slide over the last and be swiped back.
const framed = ({ route, children }) => (
    <Frame screen={route.name.split("/")[0]} date={route.params?.date}>
        {children}
    </Frame>
);

const Navigator = () => <Stack screenOptions={optionsFor} screenLayout={framed} />;

export default Navigator;
