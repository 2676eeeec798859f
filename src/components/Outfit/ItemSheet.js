import { memo } from "react";

import { SWAPS } from "@/advice/swaps";
import Sheet from "@/components/Sheet/Sheet";
import { useT } from "@/hooks/useWording";

import Comfort from "./Comfort";
import SwapChoices from "./SwapChoices";

/** What to wear in the place of `id`, and how the outfits have felt. */
const ItemSheet = ({ id, onClose }) => {
    const t = useT();
    const name = t(id ? `item.${id}` : "slot.noOuter");
    return (
        <Sheet title={SWAPS[id] ? t(`sheet.inPlaceOf.${id}`) : name} onClose={onClose}>
            {SWAPS[id] && <SwapChoices id={id} />}
            <Comfort />
        </Sheet>
    );
};

export default memo(ItemSheet);
