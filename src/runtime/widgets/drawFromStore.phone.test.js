import { perform } from "@test/phone/app";
import { phone } from "@test/phone/phone";
import { busan, givenCache, givenUser, seoul, warmInBusan } from "@test/phone/user";

import drawFromStore from "./drawFromStore";

test.each([
    [
        "the place that is fixed for it",
        { activeLocationId: "seoul", noticePlaceId: "busan" }
    ],
    ["the first saved place while location is off", { activeLocationId: "current" }]
])("with the app shut, Android's widget shows %s", async (_, settings) => {
    phone.weather = warmInBusan;
    phone.permissions.location = "denied";
    givenUser({ places: [busan, seoul], ...settings });
    [busan, seoul].forEach((place) => givenCache(place));
    const renderWidget = jest.fn();
    await perform(() =>
        drawFromStore({ widgetInfo: { widgetName: "Small" }, renderWidget })
    );
    expect(renderWidget.mock.lastCall[0].props.entry.temperature).toBe("25°");
});
