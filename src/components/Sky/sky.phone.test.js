import { LinearGradient } from "expo-linear-gradient";
import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { SECOND } from "@/utils/time";

import { wait } from "@test/phone/app";
import { launchApp, tap } from "@test/phone/screens";
import { givenCache, givenUser, seoul } from "@test/phone/user";

import { SKIES } from "./skies";

const skiesDrawn = () =>
    screen
        .UNSAFE_getAllByType(LinearGradient)
        .flatMap(({ props }) =>
            Object.keys(SKIES).filter((name) => SKIES[name].stops === props.colors)
        );

test.each([
    ["fades into the next", false, ["dusk", "clear"]],
    ["changes at once where the phone asks for less motion", true, ["dusk"]]
])("a sky %s", async (_, isMotionReduced, soonAfter) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
    givenUser();
    givenCache(seoul);
    await launchApp();
    expect(skiesDrawn()).toEqual(["clear"]);

    await tap("tab-forecast");
    expect(skiesDrawn()).toEqual(soonAfter);
    await wait(SECOND);
    expect(skiesDrawn()).toEqual(["dusk"]);
});
