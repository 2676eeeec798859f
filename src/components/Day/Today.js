import DayTab from "./DayTab";

const Today = () => <DayTab route="/today" daysAhead={0} />;

export default Today;
