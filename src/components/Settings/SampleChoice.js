import { useDispatch } from "react-redux";

import Choice from "@/components/Common/Choice";
import Label from "@/components/Common/Label";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";

const SampleChoice = ({ setting, title, values, names, change }) => {
    const t = useT();
    const dispatch = useDispatch();
    const [chosen] = useSetting(setting);
    return (
        <>
            <Label kind="note">{title}</Label>
            <Choice
                label={title}
                options={values.map((value) => ({
                    value,
                    title: t(`${names}.${value}`),
                    testID: `${setting}-${value}`
                }))}
                chosen={chosen}
                onChoose={(value) => dispatch(change({ [setting]: value }))}
            />
        </>
    );
};

export default SampleChoice;
