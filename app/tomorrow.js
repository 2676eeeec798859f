import afterOnboarding from "@/components/App/afterOnboarding";
import Tomorrow from "@/components/Day/Tomorrow";

export default afterOnboarding(Tomorrow);
