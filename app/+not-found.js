import NotFound from "@/components/App/NotFound";
import afterOnboarding from "@/components/App/afterOnboarding";

export default afterOnboarding(NotFound);
