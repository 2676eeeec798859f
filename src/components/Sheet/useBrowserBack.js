/** On a phone, a Modal hears of Back by itself. */
export default function useBrowserBack() {}
