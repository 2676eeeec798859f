import useIsPremium from "@/hooks/useIsPremium";
import { useT } from "@/hooks/useWording";
import AdSlot from "@/services/AdSlot";

const Ad = () => {
    const t = useT();
    return useIsPremium() ? null : <AdSlot label={t("premium.ad")} />;
};

export default Ad;
