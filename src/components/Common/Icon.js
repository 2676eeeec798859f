import Feather from "@expo/vector-icons/Feather";

import { colors } from "@/utils/theme";

const Icon = ({ name, size = 20, color = colors.text }) => (
    <Feather name={name} size={size} color={color} aria-hidden />
);

export default Icon;
