import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
    accessibilityElement,
    accessibilityLabel,
    background,
    clipShape,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    minimumScaleFactor,
    multilineTextAlignment,
    padding,
    widgetURL
} from "@expo/ui/swift-ui/modifiers";

/**
 * Babel turns this function into a string that the widget extension runs alone. It sees
 * the names imported above and nothing else of the app, and must hold no spread, template
 * literal, array destructuring or backslash.
 */
const widgetLayout = (entry, environment) => {
    "widget";
    // The gallery's placeholder has no props.
    if (!entry.label) {
        return (
            <Image
                systemName="tshirt"
                modifiers={[containerBackground("gray", "widget")]}
            />
        );
    }

    const family = environment.widgetFamily;
    const colors = entry.colors;
    const link = widgetURL(entry.link);
    const withPlace = (words) => (entry.place ? words + " · " + entry.place : words);
    const spoken = [
        accessibilityElement("ignore"),
        accessibilityLabel(withPlace(entry.label))
    ];
    const text = (words, size, lines, color) =>
        words && (
            <Text
                modifiers={[
                    font({ size }),
                    lineLimit(lines),
                    minimumScaleFactor(0.6)
                ].concat(color ? foregroundStyle(color) : [])}
            >
                {words}
            </Text>
        );

    const onLockScreen = spoken.concat(link, containerBackground("clear", "widget"));
    if (family === "accessoryInline") {
        return <Text modifiers={onLockScreen}>{withPlace(entry.line)}</Text>;
    }
    if (family === "accessoryCircular") {
        return (
            <VStack
                spacing={0}
                modifiers={onLockScreen.concat(multilineTextAlignment("center"))}
            >
                {text(entry.message && entry.line, 12, 2)}
                {text(entry.emoji, 16, 1)}
                {text(entry.temperature, 16, 1)}
                {text(entry.mark, 8, 2) || text(entry.place, 8, 1)}
            </VStack>
        );
    }

    const summary = (
        <VStack alignment="leading" spacing={2} modifiers={spoken}>
            {text(entry.message, 15, 4)}
            {text(entry.place, 12, 1, colors.muted)}
            {text(entry.item && entry.sky + " " + entry.temperature, 32, 1)}
            {text(entry.item && entry.emoji + " " + entry.item, 16, 2)}
            {text(entry.mark, 11, 2, colors.sun)}
        </VStack>
    );

    // A tinted home screen paints text and its ground alike, so the badge drops its ground.
    const badge =
        environment.widgetRenderingMode === "fullColor"
            ? [
                  foregroundStyle(colors.ink),
                  padding({ horizontal: 8, vertical: 2 }),
                  background(colors.uv),
                  clipShape("capsule")
              ]
            : [];
    const details = (
        <VStack alignment="leading" spacing={4}>
            {text(entry.premiumLine, 13, 4, colors.muted)}
            {entry.periods.map((period) =>
                text(
                    [period.name, period.temperature, period.emoji, period.item].join(
                        " "
                    ),
                    13,
                    1
                )
            )}
            {entry.uv && <HStack modifiers={badge}>{text(entry.uv, 12, 1)}</HStack>}
        </VStack>
    );

    const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" });
    // iOS 16 has neither content margins nor container backgrounds.
    const ground = environment.widgetContentMargins
        ? [fill, containerBackground(colors.night, "widget")]
        : [padding({ all: 16 }), fill, background(colors.night)];
    return (
        <VStack
            alignment="leading"
            spacing={6}
            modifiers={ground.concat(link, foregroundStyle(colors.text))}
        >
            <HStack spacing={4}>
                {summary}
                <Spacer minLength={0} />
                {family === "systemMedium" && !entry.message && details}
            </HStack>
            {text(entry.attribution, 9, 2, colors.muted)}
        </VStack>
    );
};

export default widgetLayout;
