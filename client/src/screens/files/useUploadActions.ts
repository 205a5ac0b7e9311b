import { useNavigation } from "@react-navigation/native";
import { useEngine } from "@/contexts/SessionContext";
import type { PickedFile } from "@/core/device";
import { useToast } from "@/hooks/useToast";
import type { Upload } from "@/sync/files/uploads";

interface UploadActions {
  addFiles(pickFiles: () => Promise<PickedFile[]>): Promise<void>;
  retryUpload(upload: Upload): void;
  cancelUpload(uploadId: string): void;
}

export function useUploadActions(tripId: string): UploadActions {
  const { uploads } = useEngine();
  const navigation = useNavigation();
  const showToast = useToast();

  /** The upload's row shows a failure, but the user may have left its screen. */
  async function reportFailure(name: string, result: Promise<boolean>): Promise<void> {
    if ((await result) || navigation.isFocused()) return;
    showToast({ message: `${name} wasn't added. See the trip's Files.` });
  }

  return {
    async addFiles(pickFiles) {
      try {
        for (const file of await pickFiles()) reportFailure(file.name, uploads.start(tripId, file));
      } catch {
        showToast({ message: "Couldn't open that file. Save it to this device, then try again." });
      }
    },
    retryUpload: upload => reportFailure(upload.name, uploads.retry(upload)),
    cancelUpload: uploads.cancel,
  };
}
