import { forecastDates } from "@/advice/calendar";
import Label from "@/components/Common/Label";
import WeatherPage from "@/components/Weather/WeatherPage";
import useOutlook from "@/hooks/useOutlook";
import { useWording } from "@/hooks/useWording";

import Week from "./Week";

const Forecast = () => {
    const words = useWording();
    const outlook = useOutlook();
    const span = (today) =>
        words.t("range.dash", {
            from: words.date(today, "dayMonth"),
            to: words.date(forecastDates(today).at(-1), "dayMonth")
        });
    return (
        <WeatherPage aside={outlook && <Label kind="note">{span(outlook.today)}</Label>}>
            {outlook && <Week outlook={outlook} />}
        </WeatherPage>
    );
};

export default Forecast;
