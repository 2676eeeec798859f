import { accessories } from "./accessories";
import { bottoms } from "./bottoms";
import { marks } from "./marks";
import { outerwear } from "./outerwear";
import { tops } from "./tops";

export default { ...outerwear, ...tops, ...bottoms, ...accessories, ...marks };
