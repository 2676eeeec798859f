import "./setupLogic";

// Tests for a single platform stand closer to its libraries, and bring their own mocks.
if (expect.getState().testPath.endsWith(".phone.test.js")) require("./phone/mocks");
