import { View } from "react-native";

/** FlashList's `CellRendererComponent`. Only the web implementation needs more than a view. */
export const ListCell = View;
