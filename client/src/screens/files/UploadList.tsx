import closeIcon from "@iconify-icons/mdi/close";
import retryIcon from "@iconify-icons/mdi/refresh";
import uploadIcon from "@iconify-icons/mdi/upload-outline";
import type { TripFile } from "@trailmuster/contract/files";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { FieldError } from "@/components/forms/FieldError";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { useEngine } from "@/contexts/SessionContext";
import type { Upload } from "@/sync/files/uploads";
import { TransferProgress } from "./TransferProgress";
import { useUploadActions } from "./useUploadActions";

function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { id, tripId, name, progress, failure } = upload;
  const { retryUpload, cancelUpload } = useUploadActions(tripId);
  const buttons = (
    <View style={styles.buttons}>
      {failure?.canRetry && (
        <IconButton icon={retryIcon} label={`Retry ${name}`} onPress={() => retryUpload(upload)} />
      )}
      <IconButton
        icon={closeIcon}
        label={`${failure ? "Dismiss" : "Cancel"} ${name}`}
        onPress={() => cancelUpload(id)}
      />
    </View>
  );
  return (
    <ListRow
      leading={<IconTile icon={uploadIcon} />}
      title={name}
      control={buttons}
      isControlWide={failure?.canRetry}
    >
      {failure ? (
        <FieldError message={`Not added. ${failure.message}`} />
      ) : (
        <TransferProgress verb="Uploading" fileName={name} progress={progress} />
      )}
    </ListRow>
  );
}

interface UploadListProps {
  tripId: string;
  files: readonly TripFile[];
  /** Shown when there is no upload. */
  fallback: ReactNode;
}

export function UploadList({ tripId, files, fallback }: UploadListProps): ReactNode {
  // A file's event can arrive before its upload's reply.
  const uploads = useAtomValue(useEngine().uploads.items).filter(
    upload => upload.tripId === tripId && !files.some(({ id }) => id === upload.id),
  );
  if (uploads.length === 0) return fallback;
  return (
    <CardList>
      {uploads.map(upload => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
