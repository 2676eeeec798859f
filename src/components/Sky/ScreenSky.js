import { useSelector } from "react-redux";

import { dayOf } from "@/advice/day";
import { skyOfDay, skyOfHour } from "@/advice/sky";
import useOutlook from "@/hooks/useOutlook";
import { selectWearer } from "@/state/selectors";
import { addDays } from "@/utils/time";

import Sky from "./Sky";
import { skyName } from "./skies";

const nameFor = (screen, date, outlook, wearer) => {
    if (screen === "forecast") return "dusk";
    if (screen === "onboarding") return "clear";
    if (!outlook) return "plain";
    if (screen === "today") return skyName(skyOfHour(outlook.present));
    const shown = screen === "tomorrow" ? addDays(outlook.today, 1) : date;
    if (!outlook.hoursOn(shown).length) return "plain";
    return skyName(skyOfDay(dayOf(outlook, shown, wearer)));
};

const ScreenSky = ({ screen, date }) => (
    <Sky name={nameFor(screen, date, useOutlook(), useSelector(selectWearer))} />
);

export default ScreenSky;
