import { useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import Field from "@/components/Common/Field";
import layout from "@/components/Common/layout";
import { useT } from "@/hooks/useWording";
import { MAX_NAME_LENGTH } from "@/state/places/placeName";
import { renamePlace } from "@/state/places/thunks";

const RenamePlace = ({ place, onDone }) => {
    const t = useT();
    const dispatch = useDispatch();
    const [typed, setTyped] = useState(place.name);
    const [problem, setProblem] = useState(null);

    const save = () => {
        const found = dispatch(renamePlace(place.id, typed));
        if (found) setProblem(found);
        else onDone();
    };
    return (
        <>
            <Field
                autoFocus
                selectTextOnFocus
                label={t("places.name")}
                problem={problem && t(problem, { limit: MAX_NAME_LENGTH })}
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={save}
                enterKeyHint="done"
            />
            <View style={layout.wrap}>
                <Button title={t("action.save")} onPress={save} />
                <Button isQuiet title={t("action.cancel")} onPress={onDone} />
            </View>
        </>
    );
};

export default RenamePlace;
