import afterOnboarding from "@/components/App/afterOnboarding";
import Locations from "@/components/Locations/Locations";

export default afterOnboarding(Locations);
