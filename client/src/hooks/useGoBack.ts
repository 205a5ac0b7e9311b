import { StackActions, useNavigation, useRoute } from "@react-navigation/native";

/**
 * Returns a function that closes the screen. A trip's screen returns to that trip even after a link
 * or a reload, which leaves only Home below it in the stack.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { name, params = {} } = useRoute();
  return () => {
    const isAboveHome = navigation.getState()?.index === 1;
    if (isAboveHome && name !== "Trip" && "tripId" in params) {
      navigation.dispatch(StackActions.replace("Trip", { tripId: params.tripId }));
    } else {
      navigation.goBack();
    }
  };
}
