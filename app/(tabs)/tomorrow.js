import { memo } from "react";

import Tomorrow from "@/components/Day/Tomorrow";

export default memo(Tomorrow);
