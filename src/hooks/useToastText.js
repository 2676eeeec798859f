import { useSelector } from "react-redux";

import { useT } from "./useWording";

export default function useToastText() {
    const t = useT();
    const toast = useSelector((state) => state.toast);
    return toast && (toast.text ?? t(toast.key, toast.values));
}
