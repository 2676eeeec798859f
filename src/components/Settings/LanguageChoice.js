import { useDispatch } from "react-redux";

import Choice from "@/components/Common/Choice";
import useSetting from "@/hooks/useSetting";
import { useT } from "@/hooks/useWording";
import { LANGUAGES } from "@/i18n/languages";
import { chooseLanguage } from "@/state/settings/thunks";

const OPTIONS = Object.entries(LANGUAGES).map(([code, { name }]) => ({
    value: code,
    title: name,
    testID: `language-${code}`
}));

const LanguageChoice = ({ minWidth }) => {
    const dispatch = useDispatch();
    const [language] = useSetting("language");
    return (
        <Choice
            label={useT()("settings.language")}
            options={OPTIONS}
            chosen={language}
            onChoose={(code) => dispatch(chooseLanguage(code))}
            minWidth={minWidth}
        />
    );
};

export default LanguageChoice;
