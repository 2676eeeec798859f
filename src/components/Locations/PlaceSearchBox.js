import { useState } from "react";
import { View } from "react-native";

import Button from "@/components/Common/Button";
import Field from "@/components/Common/Field";
import Label from "@/components/Common/Label";
import Row from "@/components/Common/Row";
import layout from "@/components/Common/layout";
import usePlaceSearch from "@/hooks/usePlaceSearch";
import { useWording } from "@/hooks/useWording";

/** `onPick(result)` gives true if it took the place, which empties the box. */
const PlaceSearchBox = ({ onPick }) => {
    const { t, series } = useWording();
    const [typed, setTyped] = useState("");
    const { results, failure, isSearching, retry } = usePlaceSearch(typed);
    const hasNoMatch = typed.trim() !== "" && !isSearching && !failure && !results.length;

    return (
        <View style={layout.stack}>
            <Field
                testID="place-query"
                label={t("search.label")}
                problem={
                    failure &&
                    t(`search.failure.${failure.kind}`, { status: failure.status })
                }
                value={typed}
                onChangeText={setTyped}
                enterKeyHint="search"
            />
            {results.map((result, index) => (
                <Row
                    // By position, so that a keystroke rewrites the rows in place.
                    key={index}
                    testID="place-result"
                    title={result.name}
                    detail={series([result.region, result.country])}
                    onPress={() => onPick(result) && setTyped("")}
                />
            ))}
            <View aria-live="polite">
                {hasNoMatch && <Label>{t("search.noResults")}</Label>}
                {isSearching && <Label kind="note">{t("search.searching")}</Label>}
                {!isSearching && results.length > 0 && (
                    <Label kind="fine">{t("search.credit")}</Label>
                )}
            </View>
            {failure && failure.kind !== "tooLong" && (
                <Button
                    isQuiet
                    testID="retry"
                    title={t("action.retry")}
                    onPress={retry}
                />
            )}
        </View>
    );
};

export default PlaceSearchBox;
