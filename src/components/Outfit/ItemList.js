import { Fragment } from "react";
import { Text } from "react-native";

import { useWording } from "@/hooks/useWording";
import { capitalize } from "@/i18n/wording";

/** Items as running text, inside a Label. */
const ItemList = ({ ids, opensSentence = false }) => {
    const { t, itemsInSentence } = useWording();
    return ids.map((id, index) => {
        const name = itemsInSentence([id]);
        return (
            <Fragment key={id}>
                {index > 0 && t("list.separator")}
                <Text testID={`item-${id}`}>
                    {opensSentence && !index ? capitalize(name) : name}
                </Text>
            </Fragment>
        );
    });
};

export default ItemList;
