import { join } from "node:path";

import { exportWeb } from "./webBuild.mjs";

const project = join(__dirname, "../..");

// With no host in them, they reach the provider of whichever test serves the build.
export const FORECAST_PATH = "/v1/forecast";
export const PLACES_PATH = "/v1/search";

export const BUILDS = {
    provider: {
        folder: join(project, "build/e2e/provider"),
        env: {
            EXPO_PUBLIC_FORECAST_URL: FORECAST_PATH,
            EXPO_PUBLIC_PLACES_URL: PLACES_PATH
        }
    },
    sample: { folder: join(project, "build/e2e/sample") }
};

/** The suite's global setup. REUSE_BUILDS=1 skips it, for work on the tests alone. */
export default async function exportBuilds() {
    if (process.env.REUSE_BUILDS) return;
    for (const build of Object.values(BUILDS)) await exportWeb({ project, ...build });
}
