import { View } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import Label from "@/components/Common/Label";
import layout from "@/components/Common/layout";
import useAnnouncement from "@/hooks/useAnnouncement";
import { useT } from "@/hooks/useWording";
import { deletePlace } from "@/state/places/thunks";

const DeletePlace = ({ place, fullName, onDone }) => {
    const t = useT();
    const dispatch = useDispatch();
    const question = t("places.confirmDelete", { name: fullName });
    useAnnouncement(question);
    return (
        <>
            <Label kind="strong" role="alert">
                {question}
            </Label>
            <View style={layout.wrap}>
                <Button
                    title={t("places.delete")}
                    onPress={() => dispatch(deletePlace(place.id))}
                />
                <Button isQuiet title={t("action.cancel")} onPress={onDone} />
            </View>
        </>
    );
};

export default DeletePlace;
