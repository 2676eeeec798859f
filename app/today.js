import afterOnboarding from "@/components/App/afterOnboarding";
import Today from "@/components/Day/Today";

export default afterOnboarding(Today);
