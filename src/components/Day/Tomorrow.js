import DayTab from "./DayTab";

const Tomorrow = () => <DayTab route="/tomorrow" daysAhead={1} />;

export default Tomorrow;
