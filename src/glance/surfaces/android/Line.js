import { TextWidget } from "react-native-android-widget";

import { colors } from "@/utils/theme";

// A widget is a picture of a fixed size, where larger text would push the mark out.
const Line = ({ text, size, lines = 1, style }) => (
    <TextWidget
        text={text}
        maxLines={lines}
        truncate="END"
        allowFontScaling={false}
        style={{ color: colors.text, fontSize: size, ...style }}
    />
);

export default Line;
