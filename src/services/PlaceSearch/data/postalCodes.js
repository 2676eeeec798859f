// States and provinces by the code that people write after a town. Each has the names
// that the provider may give it: the English, then the Spanish and French where they
// differ by more than accents. Model-written.
// prettier-ignore
export default {
    US: {
        AL: "Alabama", AK: "Alaska", AZ: "Arizona", AR: "Arkansas",
        CA: "California/Californie", CO: "Colorado", CT: "Connecticut", DE: "Delaware",
        DC: "District of Columbia/Distrito de Columbia/District de Columbia",
        FL: "Florida/Floride", GA: "Georgia/Géorgie", HI: "Hawaii/Hawái", ID: "Idaho",
        IL: "Illinois", IN: "Indiana", IA: "Iowa", KS: "Kansas", KY: "Kentucky",
        LA: "Louisiana/Luisiana/Louisiane", ME: "Maine", MD: "Maryland",
        MA: "Massachusetts", MI: "Michigan", MN: "Minnesota", MS: "Mississippi/Misisipi",
        MO: "Missouri/Misuri", MT: "Montana", NE: "Nebraska", NV: "Nevada",
        NH: "New Hampshire/Nuevo Hampshire", NJ: "New Jersey/Nueva Jersey",
        NM: "New Mexico/Nuevo México/Nouveau-Mexique", NY: "New York/Nueva York",
        NC: "North Carolina/Carolina del Norte/Caroline du Nord",
        ND: "North Dakota/Dakota del Norte/Dakota du Nord", OH: "Ohio", OK: "Oklahoma",
        OR: "Oregon", PA: "Pennsylvania/Pensilvania/Pennsylvanie", RI: "Rhode Island",
        SC: "South Carolina/Carolina del Sur/Caroline du Sud",
        SD: "South Dakota/Dakota del Sur/Dakota du Sud", TN: "Tennessee", TX: "Texas",
        UT: "Utah", VT: "Vermont", VA: "Virginia/Virginie", WA: "Washington",
        WV: "West Virginia/Virginia Occidental/Virginie-Occidentale", WI: "Wisconsin",
        WY: "Wyoming"
    },
    CA: {
        AB: "Alberta", BC: "British Columbia/Columbia Británica/Colombie-Britannique",
        MB: "Manitoba", NB: "New Brunswick/Nuevo Brunswick/Nouveau-Brunswick",
        NL: "Newfoundland and Labrador/Terranova y Labrador/Terre-Neuve-et-Labrador",
        NS: "Nova Scotia/Nueva Escocia/Nouvelle-Écosse",
        NT: "Northwest Territories/Territorios del Noroeste/Territoires du Nord-Ouest",
        NU: "Nunavut", ON: "Ontario",
        PE: "Prince Edward Island/Isla del Príncipe Eduardo/Île-du-Prince-Édouard",
        QC: "Quebec", SK: "Saskatchewan", YT: "Yukon"
    },
    AU: {
        NSW: "New South Wales/Nueva Gales del Sur/Nouvelle-Galles du Sud",
        NT: "Northern Territory/Territorio del Norte/Territoire du Nord",
        QLD: "Queensland", SA: "South Australia/Australia Meridional/Australie-Méridionale",
        TAS: "Tasmania/Tasmanie", VIC: "Victoria",
        WA: "Western Australia/Australia Occidental/Australie-Occidentale"
    }
};
