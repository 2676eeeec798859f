import { openTab } from "@/utils/links";

/** Opens Settings with "Leave" and "Home by" in view. */
export default function openOwnHours() {
    openTab("/settings?show=hours");
}
