// A closed browser tab runs nothing.
export default function setUpBackgroundTask() {}
