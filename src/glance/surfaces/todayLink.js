export default "weather-outfit://today";
