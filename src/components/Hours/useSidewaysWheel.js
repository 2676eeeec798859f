/** Only a browser has a mouse wheel. */
export default function useSidewaysWheel() {}
