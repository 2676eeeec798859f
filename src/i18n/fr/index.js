import "moment/locale/fr";

import advice from "./advice.json";
import screens from "./screens.json";
import words from "./words.json";

export default { ...words, ...advice, ...screens };
