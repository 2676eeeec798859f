import { FlatList, Modal, TextInput } from "react-native";

import Locations from "@/components/Locations/Locations";
import Sheet from "@/components/Sheet/Sheet";

/** A module runs when it is first named. These are the slow ones that a tap would wait for. */
export default function loadLaterScreens() {
    return [Sheet, Modal, Locations, FlatList, TextInput];
}
