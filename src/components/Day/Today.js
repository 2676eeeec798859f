import DayPage from "./DayPage";
import useDayTab from "./useDayTab";

const Today = () => <DayPage {...useDayTab("/today", 0)} />;

export default Today;
