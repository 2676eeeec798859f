import { useId } from "react";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

/** The light of the sun or the moon, in a sky's upper corner. */
const Glow = ({ color, opacity }) => {
    const id = useId();
    return (
        <Svg aria-hidden width="100%" height={320}>
            <Defs>
                <RadialGradient id={id}>
                    <Stop offset="0.15" stopColor={color} stopOpacity={opacity} />
                    <Stop offset="1" stopColor={color} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Circle cx="86%" cy={105} r={210} fill={`url(#${id})`} />
        </Svg>
    );
};

export default Glow;
