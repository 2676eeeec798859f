/** The web has neither widgets nor a watch. */
export default async function showTimeline() {}
