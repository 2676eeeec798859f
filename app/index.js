// "/" has no screen of its own: the navigator passes it on to the tabs, or to onboarding.
export default () => null;
