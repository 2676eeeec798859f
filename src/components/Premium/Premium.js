import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Choice from "@/components/Common/Choice";
import Label from "@/components/Common/Label";
import Page from "@/components/Common/Page";
import Section from "@/components/Common/Section";
import layout from "@/components/Common/layout";
import useAnnouncement from "@/hooks/useAnnouncement";
import useIsPremium from "@/hooks/useIsPremium";
import { useWording } from "@/hooks/useWording";
import Billing from "@/services/Billing";
import { PURCHASE_OUTCOMES } from "@/services/sampleChoices";
import { buy, restore } from "@/state/entitlement/thunks";

import Benefits from "./Benefits";

const SUCCESSES = ["premium.bought", "premium.restored"];

const Premium = () => {
    const { t, phoneDate } = useWording();
    const dispatch = useDispatch();
    const isPremium = useIsPremium();
    const expiresAt = useSelector((state) => state.entitlement.expiresAt);
    const [outcome, setOutcome] = useState(PURCHASE_OUTCOMES[0]);
    const [result, setResult] = useState(null);
    const [isBusy, setIsBusy] = useState(false);

    const run = async (action) => {
        setIsBusy(true);
        setResult(null);
        setResult(await dispatch(action));
        setIsBusy(false);
    };
    const isSuccess = SUCCESSES.includes(result);
    // Thanks for a purchase stop being true when it lapses.
    const message = result && (isPremium || !isSuccess) ? t(result) : null;
    useAnnouncement(message);

    return (
        <Page title={t("premium.title")} onBack={() => router.back()}>
            <Benefits />
            <View style={layout.stack}>
                {Billing.products().map(({ id }) => (
                    <Button
                        key={id}
                        testID="buy"
                        disabled={isPremium}
                        style={isPremium && layout.faded}
                        title={t("premium.buy", { duration: t(`premium.product.${id}`) })}
                        onPress={() => !isBusy && run(buy(id, outcome))}
                    />
                ))}
                <Button
                    isQuiet
                    testID="restore"
                    title={t("premium.restore")}
                    onPress={() => !isBusy && run(restore())}
                />
            </View>
            <View role="status" style={layout.stack}>
                {message && (
                    <Label kind={isSuccess ? "lead" : "problem"}>{message}</Label>
                )}
                {isPremium && (
                    <Label>
                        {t("premium.active", { date: phoneDate(Date.parse(expiresAt)) })}
                    </Label>
                )}
                <Label kind="note">{t("premium.test")}</Label>
            </View>
            <Section title={t("premium.outcome")}>
                <Choice
                    label={t("premium.outcome")}
                    options={PURCHASE_OUTCOMES.map((value) => ({
                        value,
                        title: t(`premium.outcomes.${value}`),
                        testID: `outcome-${value}`
                    }))}
                    chosen={outcome}
                    onChoose={setOutcome}
                />
            </Section>
        </Page>
    );
};

export default Premium;
