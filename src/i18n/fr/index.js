import "moment/locale/fr";

import advice from "./advice.json";
import day from "./day.json";
import formats from "./formats.json";
import places from "./places.json";
import screens from "./screens.json";
import status from "./status.json";
import words from "./words.json";

export default {
    ...formats,
    ...words,
    ...advice,
    ...day,
    ...places,
    ...screens,
    ...status
};
