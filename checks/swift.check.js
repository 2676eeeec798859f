import { expect, test } from "@jest/globals";
import { readFileSync, readdirSync } from "node:fs";

// Required, not imported: lint also runs where this folder's packages are not installed.
const Parser = require("tree-sitter");
const swift = require("tree-sitter-swift");

const parser = new Parser();
parser.setLanguage(swift);

const faultsIn = (source) =>
    parser
        .parse(source)
        .rootNode.toString()
        .match(/\((ERROR|MISSING).{0,60}/g) ?? [];
const files = readdirSync("targets", { recursive: true }).filter((path) =>
    path.endsWith(".swift")
);

test("the parser notices broken Swift", () => {
    expect(faultsIn("struct Entry { let at: }")).not.toEqual([]);
});

test.each(files)("%s parses", (path) => {
    expect(faultsIn(readFileSync(`targets/${path}`, "utf8"))).toEqual([]);
});
