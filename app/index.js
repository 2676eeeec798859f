import Opening from "@/components/App/Opening";
import afterOnboarding from "@/components/App/afterOnboarding";

export default afterOnboarding(Opening);
