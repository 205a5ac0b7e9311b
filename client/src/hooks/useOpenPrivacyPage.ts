import { useServices } from "@/contexts/ServicesContext";
import { openInBrowser } from "@/services/device/browser";
import { useToast } from "./useToast";

export function useOpenPrivacyPage(): () => void {
  const { apiUrl } = useServices();
  const showToast = useToast();
  return () => {
    openInBrowser(`${apiUrl}/privacy`).catch(() =>
      showToast({ message: "Couldn't open the privacy page. Please try again." }),
    );
  };
}
