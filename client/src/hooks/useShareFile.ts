import { shareFile, type TextFile } from "@/services/device/files";
import { useToast } from "./useToast";

/** Returns a function that shares or downloads `file`, and reports a failure in a toast. */
export function useShareFile(): (file: TextFile) => Promise<void> {
  const showToast = useToast();
  return file =>
    shareFile(file).catch(() =>
      showToast({ message: "Couldn't share the file. Please try again." }),
    );
}
