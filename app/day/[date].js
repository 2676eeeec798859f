import afterOnboarding from "@/components/App/afterOnboarding";
import DayDetail from "@/components/Day/DayDetail";

export default afterOnboarding(DayDetail);
