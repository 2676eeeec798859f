import afterOnboarding from "@/components/App/afterOnboarding";
import Premium from "@/components/Premium/Premium";

export default afterOnboarding(Premium);
