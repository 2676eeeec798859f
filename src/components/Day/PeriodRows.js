import { memo } from "react";
import { View } from "react-native";

import { PERIODS } from "@/advice/calendar";
import { periodOutfit } from "@/advice/outfits";
import layout from "@/components/Common/layout";

import PeriodRow from "./PeriodRow";

const PeriodRows = ({ day }) => (
    <View style={layout.stack}>
        {PERIODS.map(({ name }) => (
            <PeriodRow key={name} name={name} outfit={periodOutfit(day, name)} />
        ))}
    </View>
);

export default memo(PeriodRows);
