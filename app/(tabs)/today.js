import { memo } from "react";

import Today from "@/components/Day/Today";

export default memo(Today);
