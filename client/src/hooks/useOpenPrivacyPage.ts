import { openBrowserAsync } from "expo-web-browser";
import { useServices } from "@/contexts/ServicesContext";
import { useToast } from "./useToast";

export function useOpenPrivacyPage(): () => void {
  const { apiUrl } = useServices();
  const showToast = useToast();
  return () => {
    openBrowserAsync(`${apiUrl}/privacy`).catch(() =>
      showToast({ message: "Couldn't open the privacy page. Please try again." }),
    );
  };
}
