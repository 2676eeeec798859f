import LanguageChoice from "@/components/Settings/LanguageChoice";

const LanguageStep = () => <LanguageChoice minWidth="100%" />;

export default LanguageStep;
