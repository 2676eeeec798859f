import { fireEvent, render, screen } from "@testing-library/react-native";

import Slider from "./Slider";
import Touchable from "./Touchable";

let pressed;

const at = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });
const press = (testID, event) => fireEvent.press(screen.getByTestId(testID), event);

beforeEach(() => {
    pressed = [];
    const control = (testID, props) => (
        <Touchable testID={testID} onPress={() => pressed.push(testID)} {...props} />
    );
    render(
        <>
            {control("first")}
            {control("other")}
            {control("stepper", { repeats: true })}
            {control("tab", { role: "tab" })}
            <Slider testID="slider" min={0} max={1} value={0} actionLabels={{}} />
        </>
    );
});

describe("after a tap", () => {
    afterEach(() => jest.advanceTimersByTime(1000));

    test.each(["first", "other", "stepper", "tab"])(
        "a second tap that lands on %s does nothing",
        (testID) => {
            press("first", at(100, 100));
            jest.advanceTimersByTime(250);
            press(testID, at(110, 92));
            expect(pressed).toEqual(["first"]);
        }
    );

    test("a second tap does not take hold of the slider", () => {
        const { onStartShouldSetResponder } = screen.getByTestId("slider").props;
        press("first", at(100, 100));
        expect(onStartShouldSetResponder(at(100, 100))).toBe(false);
        jest.advanceTimersByTime(400);
        expect(onStartShouldSetResponder(at(100, 100))).toBe(true);
    });

    test.each([
        ["after a pause", 400, at(100, 100)],
        ["a thumb's width away", 0, at(144, 100)],
        ["by a screen reader", 0, { nativeEvent: {} }]
    ])("a press %s counts", (_, pause, event) => {
        press("first", at(100, 100));
        jest.advanceTimersByTime(pause);
        press("other", event);
        expect(pressed).toEqual(["first", "other"]);
    });

    test.each(["stepper", "tab"])("every quick tap on a %s counts", (testID) => {
        press(testID, at(100, 100));
        press(testID, at(100, 100));
        expect(pressed).toEqual([testID, testID]);
    });

    test("the end of one tap's moment does not cut the next one's short", () => {
        press("first", at(100, 100));
        jest.advanceTimersByTime(300);
        press("other", at(100, 300));
        jest.advanceTimersByTime(200);
        press("other", at(100, 300));
        expect(pressed).toEqual(["first", "other"]);
    });
});
