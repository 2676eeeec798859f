import { createContext, use } from "react";

export const ScreenContext = createContext(null);

/**
 * The navigation object of the screen around a component, or null outside the screens.
 * The router's `useNavigation` gives the same, but redraws its user at every navigation.
 */
export default function useScreen() {
    return use(ScreenContext);
}
