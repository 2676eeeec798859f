import moment from "moment";

import "moment/locale/ja";

import advice from "./advice.json";
import day from "./day.json";
import formats from "./formats.json";
import places from "./places.json";
import screens from "./screens.json";
import status from "./status.json";
import words from "./words.json";

// Japanese counts 12-hour time from 0 (noon is 午後0:00), and moment has no token for that.
moment.updateLocale("ja", {
    postformat: (text) => text.replace(/(午前|午後)12/, (_, half) => `${half}0`)
});

export default {
    ...formats,
    ...words,
    ...advice,
    ...day,
    ...places,
    ...screens,
    ...status
};
