import "moment/locale/ko";

import advice from "./advice.json";
import screens from "./screens.json";
import words from "./words.json";

export default { ...words, ...advice, ...screens };
