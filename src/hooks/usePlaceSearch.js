import { getLocales } from "expo-localization";
import { useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import env from "@/env";
import ServiceError from "@/services/ServiceError";
import { logError } from "@/utils/log";

import useAfterPaint from "./useAfterPaint";

// The provider is asked once the typing pauses; the bundled cities answer every key.
const TYPING_PAUSE = 300;

const loadSearch = () =>
    import("@/services/PlaceSearch").then(
        (module) => module.default,
        ServiceError.throwUnreachable
    );

const failureOf = (error) => {
    // A query that is too long is the user's to mend, and comes again with every key.
    if (error.kind !== "tooLong") logError("searching for a place", error);
    return error instanceof ServiceError ? error : { kind: "own" };
};

const bundledFor = (search, query, language) => {
    try {
        return { results: search?.findBundled(query, { language }) ?? [] };
    } catch (error) {
        return { results: [], failure: failureOf(error) };
    }
};

/** `{ results, failure, isSearching, retry }` for what is typed so far. */
export default function usePlaceSearch(typed) {
    const language = useSelector((state) => state.settings.language);
    const outcome = useSelector((state) => state.settings.sampleSearch);
    const isCutOff = useSelector(
        (state) => Boolean(env.placesUrl) && !state.device.isOnline
    );
    const [search, setSearch] = useState(null);
    const [attempt, setAttempt] = useState(0);
    const [answer, setAnswer] = useState(null);

    const query = typed.trim();
    const request = useMemo(
        () => ({ query, language, outcome, isCutOff, attempt }),
        [query, language, outcome, isCutOff, attempt]
    );

    const hasPainted = useAfterPaint();
    useEffect(() => {
        if (!hasPainted) return;
        // A failure here is met again, and shown, by the search below.
        loadSearch().then(setSearch, (error) =>
            logError("loading the place search", error)
        );
    }, [hasPainted, attempt]);

    useEffect(() => {
        if (!request.query || request.isCutOff) return;
        const wanted = new AbortController();
        const { signal } = wanted;
        const options = {
            ...request,
            phoneLanguage: getLocales()[0].languageCode,
            signal
        };
        const settle = (reply) => !signal.aborted && setAnswer({ request, ...reply });
        const timer = setTimeout(
            () =>
                loadSearch()
                    .then((service) => service.find(request.query, options))
                    .then(
                        (results) => settle({ results }),
                        (error) => settle({ failure: failureOf(error) })
                    ),
            TYPING_PAUSE
        );
        return () => {
            wanted.abort();
            clearTimeout(timer);
        };
    }, [request]);

    const bundled = useMemo(
        () => bundledFor(search, query, language),
        [search, query, language]
    );
    const reply = answer?.request === request ? answer : null;
    const offline = query && isCutOff ? { kind: "offline" } : null;
    const failure = bundled.failure ?? offline ?? reply?.failure;
    return {
        results: reply?.results ?? bundled.results,
        failure,
        isSearching: Boolean(query) && !reply && !failure,
        retry: () => setAttempt(attempt + 1)
    };
}
