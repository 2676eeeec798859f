import * as SplashScreen from "expo-splash-screen";

import Opening from "./Opening";
import Routes from "./Routes";

SplashScreen.preventAutoHideAsync();

const App = () => (
    <Opening>
        <Routes />
    </Opening>
);

export default App;
