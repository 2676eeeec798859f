import Feather from "@expo/vector-icons/Feather";
import { memo } from "react";

import { colors } from "@/utils/theme";

const Icon = ({ name, size = 20, color = colors.text }) => (
    <Feather aria-hidden name={name} size={size} color={color} />
);

export default memo(Icon);
