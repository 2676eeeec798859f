import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import IconButton from "@/components/Common/IconButton";
import Row from "@/components/Common/Row";
import layout from "@/components/Common/layout";
import { useT } from "@/hooks/useWording";
import { colors } from "@/utils/theme";

import DeletePlace from "./DeletePlace";
import RenamePlace from "./RenamePlace";

const FORMS = { rename: RenamePlace, delete: DeletePlace };

const PlaceRow = ({ place, isActive, hasNamesake, onChoose }) => {
    const t = useT();
    const [form, setForm] = useState(null);
    const Form = FORMS[form];
    const { name } = place;
    return (
        <View testID="place-row" style={[layout.glass, Form ? styles.form : styles.row]}>
            {Form ? (
                <Form place={place} onDone={() => setForm(null)} />
            ) : (
                <>
                    <Row
                        title={name}
                        detail={hasNamesake && place.area}
                        aria-current={isActive}
                        onPress={onChoose}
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

export default PlaceRow;
