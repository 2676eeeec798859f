import fc from "fast-check";

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

// Hermes, the phones' engine, cannot be counted on to have these.
for (const name of ["PluralRules", "ListFormat", "RelativeTimeFormat", "Segmenter"]) {
    delete Intl[name];
}
