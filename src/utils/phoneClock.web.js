// expo-localization asks the browser without an hour, and so never learns the habit.
export default function readPhoneClock() {
    const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
        hour: "numeric"
    }).resolvedOptions();
    return { timeZone, uses24Hours: !hour12 };
}
