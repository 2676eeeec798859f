import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import serveHandler from "serve-handler";

const inheritedEnv = () =>
    Object.fromEntries(
        Object.entries(process.env).filter(([name]) => !name.startsWith("EXPO_PUBLIC_"))
    );

// Metro caches inlined settings under TMPDIR, so each set of them gets a folder of its own.
const cacheFor = async (build) => {
    const key = createHash("sha256").update(JSON.stringify(build)).digest("hex");
    const folder = join(tmpdir(), `web-build-${key.slice(0, 12)}`);
    await mkdir(folder, { recursive: true });
    return folder;
};

/**
 * Exports the Expo project in `project` to `folder`, with no settings but `env`.
 * `command` is the Node script that does it, and its arguments.
 */
export async function exportWeb({
    project,
    folder,
    env = {},
    command = ["scripts/buildWeb.mjs"]
}) {
    const [cwd, output] = [resolve(project), resolve(folder)];
    await promisify(execFile)(process.execPath, [...command, "--output-dir", output], {
        cwd,
        env: {
            ...inheritedEnv(),
            EXPO_OFFLINE: "1",
            EXPO_NO_DOTENV: "1",
            EXPO_NO_TELEMETRY: "1",
            TMPDIR: await cacheFor({ cwd, output, env }),
            ...env
        }
    });
}

/**
 * Serves `folder` as a single-page app on loopback, and gives `{ url, close }`. With no
 * `port`, a free one is taken. `routes` maps a path to its own `(request, response)`.
 */
export async function serveFolder(folder, { port = 0, routes = {} } = {}) {
    const files = {
        public: resolve(folder),
        rewrites: [{ source: "**", destination: "/index.html" }]
    };
    const server = createServer((request, response) => {
        const route = routes[request.url.split("?")[0]];
        return route ? route(request, response) : serveHandler(request, response, files);
    });
    await once(server.listen(port, "127.0.0.1"), "listening");
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        close: async () => {
            if (!server.listening) return;
            server.close().closeAllConnections();
            await once(server, "close");
        }
    };
}
