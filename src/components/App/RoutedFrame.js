import { usePathname } from "expo-router";

import Frame from "./Frame";
import { screenOf } from "./tabs";
import useTakeOver from "./useTakeOver";

const RoutedFrame = ({ children }) => {
    useTakeOver();
    return <Frame screen={screenOf(usePathname())}>{children}</Frame>;
};

export default RoutedFrame;
