import { screen } from "expo-router/testing-library";

import { launchApp, tap } from "@test/phone/screens";
import { stored } from "@test/phone/storage";
import { givenUser } from "@test/phone/user";

const stepper = (name) => screen.getByLabelText(name);
const storedHours = () => [stored("settings").leaveHour, stored("settings").homeHour];

test("a new user is out from 07:00 to midnight, and can change that in onboarding", async () => {
    await launchApp();
    for (const id of ["next", "next"]) await tap(id);
    expect(stepper("Leave")).toHaveTextContent(/07:00/);
    expect(stepper("Home by")).toHaveTextContent(/midnight/);
    expect(stepper("Home by")).not.toHaveTextContent(/next day/);

    for (const id of ["leave-later", "home-earlier", "home-earlier", "next"])
        await tap(id);
    expect(storedHours()).toEqual([8, 22]);
});

test.each([
    [[0, 9], "leave-earlier", [23, 9]],
    [[7, 23], "home-later", [7, 0]],
    [[23, 0], "leave-later", [1, 0]],
    [[7, 8], "home-earlier", [7, 6]],
    [[7, 6], "home-later", [7, 8]],
    [[0, 23], "leave-earlier", [22, 23]]
])("out %j, %s goes round the clock to %j", async ([leaveHour, homeHour], id, hours) => {
    givenUser({ leaveHour, homeHour });
    await launchApp("/settings");
    await tap(id);
    expect(storedHours()).toEqual(hours);
});

test("a night shift says that it ends the next day", async () => {
    givenUser({ leaveHour: 19, homeHour: 8 });
    await launchApp("/settings");
    expect(stepper("Home by")).toHaveTextContent(/08:00.*the next day/);
    expect(stepper("Leave")).not.toHaveTextContent(/next day/);
});
