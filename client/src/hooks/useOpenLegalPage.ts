import { useServices } from "@/contexts/ServicesContext";
import { openInBrowser } from "@/services/device/browser";
import { useToast } from "./useToast";

export type LegalPage = "privacy" | "terms";

export function useOpenLegalPage(page: LegalPage): () => void {
  const { apiUrl } = useServices();
  const showToast = useToast();
  return () => {
    openInBrowser(`${apiUrl}/${page}`).catch(() =>
      showToast({ message: `Couldn't open the ${page} page. Please try again.` }),
    );
  };
}
