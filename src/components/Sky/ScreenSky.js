import { skyOfDay, skyOfHour } from "@/advice/sky";
import useOutlook from "@/hooks/useOutlook";
import { addDays } from "@/utils/time";

import Sky from "./Sky";
import { skyName } from "./skies";

const nameFor = (screen, date, outlook) => {
    if (screen === "forecast") return "dusk";
    if (screen === "onboarding") return "clear";
    if (!outlook) return "plain";
    if (screen === "today") return skyName(skyOfHour(outlook.present));
    if (screen === "tomorrow")
        return skyName(skyOfDay(outlook, addDays(outlook.today, 1)));
    return screen === "day" ? skyName(skyOfDay(outlook, date)) : "plain";
};

const ScreenSky = ({ screen, date }) => (
    <Sky name={nameFor(screen, date, useOutlook())} />
);

export default ScreenSky;
