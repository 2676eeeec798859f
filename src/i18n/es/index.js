import moment from "moment";

import "moment/locale/es";

import advice from "./advice.json";
import screens from "./screens.json";
import words from "./words.json";

// moment's Spanish keeps the English AM and PM.
moment.updateLocale("es", { meridiem: (hour) => (hour < 12 ? "a.m." : "p.m.") });

export default { ...words, ...advice, ...screens };
