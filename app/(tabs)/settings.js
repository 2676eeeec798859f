import { memo } from "react";

import Settings from "@/components/Settings/Settings";

export default memo(Settings);
