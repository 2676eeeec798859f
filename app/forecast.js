import afterOnboarding from "@/components/App/afterOnboarding";
import Forecast from "@/components/Forecast/Forecast";

export default afterOnboarding(Forecast);
