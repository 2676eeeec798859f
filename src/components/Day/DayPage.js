import Label from "@/components/Common/Label";
import WeatherPage from "@/components/Weather/WeatherPage";
import { useWording } from "@/hooks/useWording";

import DayView from "./DayView";
import useCardsInView from "./useCardsInView";

const DayPage = ({ outlook, date, onBack, ...view }) => {
    const words = useWording();
    const { scrolling, cards } = useCardsInView();
    return (
        <WeatherPage
            aside={outlook && <Label kind="note">{words.date(date)}</Label>}
            onBack={onBack}
            {...scrolling}
        >
            {outlook && <DayView outlook={outlook} date={date} cards={cards} {...view} />}
        </WeatherPage>
    );
};

export default DayPage;
