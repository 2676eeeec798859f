import { StyleSheet, Text } from "react-native";

import { colors, fonts, textSize } from "@/utils/theme";

/** All of the app's text. `kind` names one of the styles below. */
const Label = ({ kind = "body", style, ...props }) => (
    <Text lineBreakStrategyIOS="hangul-word" style={[styles[kind], style]} {...props} />
);

const type = (points, fontFamily, color = colors.text) => ({
    fontSize: textSize(points),
    fontFamily,
    color,
    flexShrink: 1
});

const styles = StyleSheet.create({
    hero: { ...type(60, fonts.light), letterSpacing: -3, flexShrink: 0 },
    headline: type(24, fonts.light),
    title: type(20, fonts.medium),
    lead: type(16, fonts.medium),
    strong: type(15, fonts.medium),
    body: type(15, fonts.regular),
    control: type(14, fonts.medium),
    step: type(14, fonts.regular),
    note: type(13, fonts.regular, colors.muted),
    small: type(12, fonts.medium, colors.muted),
    fine: type(11, fonts.regular, colors.muted),
    problem: type(14, fonts.regular, colors.danger)
});

export default Label;
