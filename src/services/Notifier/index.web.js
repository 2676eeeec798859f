import createLocalNotifier from "./localNotifier";

// A browser cannot schedule a notification.
export default createLocalNotifier();
