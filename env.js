// Expo inlines these when it bundles. With none set, the app runs on sample weather
// and the bundled cities, and contacts no host.
export default {
    forecastUrl: process.env.EXPO_PUBLIC_FORECAST_URL,
    placesUrl: process.env.EXPO_PUBLIC_PLACES_URL,
    providerKey: process.env.EXPO_PUBLIC_PROVIDER_KEY
};
