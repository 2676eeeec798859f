import { useMemo } from "react";

import { oneChange } from "@/advice/oneChange";
import { dayPlan } from "@/advice/plan";
import { stripOf } from "@/advice/strip";

import HourStrip from "./HourStrip";
import Plan from "./Plan";

/** The strip and the plan for someone in `outfit`, with `children` between the two. */
const DayHours = ({ day, outfit, hours, chosen, onChoose, children }) => {
    const { steps, cells, change } = useMemo(() => {
        const plan = outfit ? dayPlan(day, outfit) : [];
        return {
            steps: plan,
            cells: stripOf(hours, plan, day.outlook),
            change: outfit?.kind === "now" ? oneChange(day, outfit) : null
        };
    }, [day, outfit, hours]);

    return (
        <>
            {cells.length > 0 && (
                <HourStrip
                    key={day.date}
                    cells={cells}
                    chosen={typeof chosen === "number" ? chosen : null}
                    opensAtMorning={outfit?.kind !== "now"}
                    onChoose={onChoose}
                />
            )}
            {children}
            <Plan change={change} steps={steps} />
        </>
    );
};

export default DayHours;
