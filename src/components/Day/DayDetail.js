import { useLocalSearchParams } from "expo-router";

import { forecastDates } from "@/advice/calendar";
import Button from "@/components/Common/Button";
import Message from "@/components/Common/Message";
import useOutlook from "@/hooks/useOutlook";
import { useT } from "@/hooks/useWording";
import { openTab } from "@/utils/links";

import DayPage from "./DayPage";

const toForecast = () => openTab("/forecast");

const DayDetail = () => {
    const t = useT();
    const { date } = useLocalSearchParams();
    const outlook = useOutlook();

    if (outlook && !forecastDates(outlook.today).includes(date)) {
        return (
            <Message icon="calendar" level={1} title={t("forecast.outsideForecast")}>
                <Button title={t("forecast.toForecast")} onPress={toForecast} />
            </Message>
        );
    }
    return <DayPage outlook={outlook} date={date} visit={date} onBack={toForecast} />;
};

export default DayDetail;
