import { Slot, usePathname } from "expo-router";

import Frame from "./Frame";

// The browser has its own way back, so one screen at a time stands in one frame.
const Navigator = () => {
    const [, screen, date] = usePathname().split("/");
    return (
        <Frame screen={screen} date={date}>
            <Slot />
        </Frame>
    );
};

export default Navigator;
