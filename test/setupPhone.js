import "./setupLogic";
