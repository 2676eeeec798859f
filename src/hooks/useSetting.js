import { useDispatch, useSelector } from "react-redux";

import { settingsChanged } from "@/state/settings/slice";

export default function useSetting(name) {
    const dispatch = useDispatch();
    const value = useSelector((state) => state.settings[name]);
    return [value, (next) => dispatch(settingsChanged({ [name]: next }))];
}
