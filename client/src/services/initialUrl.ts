// Without the URL that the app was last opened with, the next navigator starts on Trips.
export { clearInitialURL } from "expo-linking";
