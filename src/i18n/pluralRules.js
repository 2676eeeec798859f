// Hermes has none, and without them i18next answers a Korean count of 1 in English.
import "intl-pluralrules";
