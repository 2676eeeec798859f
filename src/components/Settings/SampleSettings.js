import Section from "@/components/Common/Section";
import env from "@/env";
import { useT } from "@/hooks/useWording";
import { SAMPLE_OUTCOMES, SAMPLE_WEEKS } from "@/services/sampleChoices";
import { settingsChanged } from "@/state/settings/slice";
import { changeSampleWeather } from "@/state/weather/thunks";

import SampleChoice from "./SampleChoice";

const OUTCOMES = { values: SAMPLE_OUTCOMES, names: "sample.outcomes" };

/** In a build with no provider, the way to see every state by hand. */
const SampleSettings = () => {
    const t = useT();
    return (
        <Section title={t("sample.title")}>
            <SampleChoice
                setting="sampleWeek"
                title={t("sample.week")}
                values={SAMPLE_WEEKS}
                names="sample.weeks"
                change={changeSampleWeather}
            />
            <SampleChoice
                setting="sampleWeather"
                title={t("sample.weather")}
                change={changeSampleWeather}
                {...OUTCOMES}
            />
            {!env.placesUrl && (
                <SampleChoice
                    setting="sampleSearch"
                    title={t("sample.search")}
                    change={settingsChanged}
                    {...OUTCOMES}
                />
            )}
        </Section>
    );
};

export default SampleSettings;
