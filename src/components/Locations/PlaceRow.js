import { memo, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import IconButton from "@/components/Common/IconButton";
import Row from "@/components/Common/Row";
import layout from "@/components/Common/layout";
import useReveal from "@/components/Common/useReveal";
import { useT } from "@/hooks/useWording";
import isolated from "@/utils/isolated";
import { colors } from "@/utils/theme";

import DeletePlace from "./DeletePlace";
import RenamePlace from "./RenamePlace";

const FORMS = { rename: RenamePlace, delete: DeletePlace };

/** `area` tells it from its namesakes. Each new `pick` of it scrolls it into view. */
const PlaceRow = ({ place, area, isActive, pick, onChoose }) => {
    const t = useT();
    const [ref, reveal] = useReveal();
    const [form, setForm] = useState(null);
    const Form = FORMS[form];
    const ownName = isolated(place.name);
    const name = area ? t("places.nameWithArea", { name: ownName, area }) : ownName;

    useEffect(() => {
        if (pick) reveal();
    }, [pick, reveal]);

    useEffect(() => {
        if (form) reveal();
    }, [form, reveal]);

    return (
        <View
            ref={ref}
            testID="place-row"
            style={[layout.glass, Form ? styles.form : styles.row]}
        >
            {Form ? (
                <Form place={place} fullName={name} onDone={() => setForm(null)} />
            ) : (
                <>
                    <Row
                        title={place.name}
                        detail={area}
                        aria-current={isActive}
                        onPress={() => onChoose(place.id)}
                        style={layout.fill}
                    >
                        {isActive && <Icon name="check" color={colors.sun} />}
                    </Row>
                    <IconButton
                        icon="edit-2"
                        label={t("places.rename", { name })}
                        onPress={() => setForm("rename")}
                    />
                    <IconButton
                        icon="trash-2"
                        label={t("places.deleteNamed", { name })}
                        onPress={() => setForm("delete")}
                    />
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
    form: { gap: 12, padding: 14 }
});

export default memo(PlaceRow);
