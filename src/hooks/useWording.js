import { useSelector } from "react-redux";

import { selectWording } from "@/state/selectors";

export const useWording = () => useSelector(selectWording);

/** For components with no figure or time to show. */
export const useT = () => useSelector((state) => selectWording(state).t);
