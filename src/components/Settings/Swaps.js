import { withSwap } from "@/advice/swaps";
import Label from "@/components/Common/Label";
import Section from "@/components/Common/Section";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";

import SwapRow from "./SwapRow";

const Swaps = () => {
    const t = useT();
    const [swaps, setSwaps] = useSetting("swaps");
    const rows = Object.entries(swaps).map(([id, choice]) => (
        <SwapRow
            key={id}
            id={id}
            choice={choice}
            onUndo={() => setSwaps(withSwap(swaps, id, id))}
        />
    ));
    return (
        <Section title={t("settings.swaps.title")}>
            {rows.length > 0 ? (
                rows
            ) : (
                <Label kind="note">{t("settings.swaps.none")}</Label>
            )}
        </Section>
    );
};

export default Swaps;
