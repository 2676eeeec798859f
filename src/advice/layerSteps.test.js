import { planAt, planLinesOf } from "@test/planLines";
import { RAIN, dayAt, during, feels, inSeoul, periodsFeel, placeIn } from "@test/weather";

import { allDayOutfit, nowOutfit } from "./outfits";

const WARM_AFTERNOON = periodsFeel(14, 23, 14);

describe("the outer layer", () => {
    const OFF = "12:00 Warm enough to take the jacket off";

    test("comes off and goes back on", () => {
        expect(planAt("07:00", WARM_AFTERNOON)).toEqual([OFF, "18:00 Jacket back on"]);
    });

    test("stays off when the evening is warm", () => {
        expect(planAt("07:00", periodsFeel(14, 22, 20))).toEqual([OFF]);
    });

    test.each([
        ["short of 22°", periodsFeel(14, 21, 14)],
        ["for one warm hour", [feels(14, 14, 25)]],
        ["in the rain", [...WARM_AFTERNOON, [12, 16, RAIN]]]
    ])("stays on %s", (_, spans) => {
        expect(planAt("07:00", spans).join()).not.toMatch(/ off| back on/);
    });

    test("comes off at 23° when it only covers short sleeves", () => {
        const weather = during(feels(0, 23, 21), feels(11, 19, 23), feels(13, 16, 28));
        expect(
            planLinesOf(dayAt(inSeoul("20:00"), weather, { offset: 1 }), allDayOutfit)
        ).toEqual([
            "11:00 Warm enough to take the cardigan off",
            "20:00 Cardigan back on"
        ]);
    });

    test.each([
        [[feels(20, 23, 10)], "20:00 Cold enough for a coat"],
        [[feels(22, 23, 10)], "22:00 Cold enough for a coat"],
        [
            [feels(19, 20, 10), feels(21, 23, 7)],
            "19:00 Getting colder: a heavy coat by 21:00"
        ]
    ])("gives way to a warmer one: %j", (spans, line) => {
        expect(planAt("07:00", spans)).toEqual([line]);
    });

    test("gives way to a warmer one on a night that has 23:00 twice", () => {
        const place = placeIn("America/Santiago");
        const day = dayAt("2026-04-04T19:00-03:00", during(feels(23, 23, 10)), { place });
        expect(planLinesOf(day, nowOutfit)).toEqual(["23:00 Cold enough for a coat"]);
    });
});
