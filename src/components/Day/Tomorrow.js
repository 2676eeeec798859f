import DayPage from "./DayPage";
import useDayTab from "./useDayTab";

const Tomorrow = () => <DayPage {...useDayTab("/tomorrow", 1)} />;

export default Tomorrow;
