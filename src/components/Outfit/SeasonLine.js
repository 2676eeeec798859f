import Label from "@/components/Common/Label";
import { useT } from "@/hooks/useWording";

import ItemList from "./ItemList";

// Marks where the list goes in the sentence.
const GAP = "\n";

const SeasonLine = ({ ids }) => {
    const t = useT();
    const [before, after] = t("season.items", { items: GAP }).split(GAP);
    return (
        <Label kind="note">
            {before}
            <ItemList ids={ids} />
            {after}
        </Label>
    );
};

export default SeasonLine;
