import { memo } from "react";

import Forecast from "@/components/Forecast/Forecast";

export default memo(Forecast);
