import afterOnboarding from "@/components/App/afterOnboarding";
import Settings from "@/components/Settings/Settings";

export default afterOnboarding(Settings);
