import { useState } from "react";
import { Keyboard, View, useWindowDimensions } from "react-native";

import Button from "@/components/Common/Button";
import Field from "@/components/Common/Field";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import usePlaceSearch from "@/hooks/usePlaceSearch";
import { useT } from "@/hooks/useWording";

import PlaceResult from "./PlaceResult";

const hasLatinLetters = (text) => /[a-z]/i.test(text.normalize("NFKD"));

/**
 * `onPick(result)` gives true if it took the place, which empties the box. A search that
 * `takesScreen` pushes what follows out of sight, where it would jump with every result.
 */
const PlaceSearchBox = ({ takesScreen = false, onPick }) => {
    const { height } = useWindowDimensions();
    const t = useT();
    const [typed, setTyped] = useState("");
    const { results, failure, isSearching, retry } = usePlaceSearch(typed);
    const hasNoMatch = typed.trim() !== "" && !isSearching && !failure && !results.length;
    const noMatch = hasLatinLetters(typed) ? "noResults" : "noResultsTryLatin";

    const pick = (result) => {
        Keyboard.dismiss();
        if (onPick(result)) setTyped("");
    };

    return (
        <View
            style={[layout.stack, takesScreen && typed !== "" && { minHeight: height }]}
        >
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
                <PlaceResult
                    // By position, so that a keystroke rewrites the rows in place.
                    key={index}
                    result={result}
                    results={results}
                    onPress={() => pick(result)}
                />
            ))}
            <View aria-live="polite">
                {hasNoMatch && <Label>{t(`search.${noMatch}`)}</Label>}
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
