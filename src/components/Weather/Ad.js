import useAfterPaint from "@/hooks/useAfterPaint";
import useIsPremium from "@/hooks/useIsPremium";
import { useT } from "@/hooks/useWording";
import AdSlot from "@/services/AdSlot";

const Ad = () => {
    const t = useT();
    const isPremium = useIsPremium();
    // It comes with the plan and the strip, which would otherwise push it down the page.
    const hasPainted = useAfterPaint();
    return hasPainted && !isPremium && <AdSlot label={t("premium.ad")} />;
};

export default Ad;
