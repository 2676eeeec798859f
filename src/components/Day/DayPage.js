import { useRef } from "react";

import WeatherPage from "@/components/Weather/WeatherPage";

import DayAdvice from "./DayAdvice";
import DayName from "./DayName";

/** Today, Tomorrow and, with `onBack`, Day Detail. A new `visit` starts at the top. */
const DayPage = ({ outlook, date, visit, onBack }) => {
    const page = useRef(null);
    const name = outlook && <DayName date={date} today={outlook.today} />;
    return (
        <WeatherPage key={visit} ref={page} aside={name} onBack={onBack}>
            {outlook && (
                <DayAdvice
                    outlook={outlook}
                    date={date}
                    isDetail={Boolean(onBack)}
                    page={page}
                />
            )}
        </WeatherPage>
    );
};

export default DayPage;
