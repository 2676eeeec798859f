import NetInfo from "@react-native-community/netinfo";

// Left alone, NetInfo would probe an outside address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

// An unknown state is no reason not to try.
const isOnline = ({ isConnected }) => isConnected !== false;

export const readIsOnline = () => NetInfo.refresh().then(isOnline);

export const onConnectionChange = (listener) =>
    NetInfo.addEventListener((state) => listener(isOnline(state)));
