import moment from "moment";

import "moment/locale/es";

import advice from "./advice.json";
import day from "./day.json";
import formats from "./formats.json";
import places from "./places.json";
import screens from "./screens.json";
import status from "./status.json";
import words from "./words.json";

// moment's Spanish keeps the English AM and PM.
moment.updateLocale("es", { meridiem: (hour) => (hour < 12 ? "a.m." : "p.m.") });

export default {
    ...formats,
    ...words,
    ...advice,
    ...day,
    ...places,
    ...screens,
    ...status
};
