import permitIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import type { TripFile } from "@trailmuster/contract/files";
import { memo, type ReactNode } from "react";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { PendingMark } from "@/components/feedback/PendingMark";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useOpenFile } from "@/hooks/useFiles";
import { useSync } from "@/hooks/useSync";
import { useUndoableSubmit } from "@/hooks/useUndoableSubmit";
import { CopyStatus } from "./CopyStatus";
import { FILE_TILES, formatFileDetails } from "./fileText";
import { useExportAction } from "./useExportAction";

interface FileRowProps {
  file: TripFile;
  uploaderName: string;
  canDelete: boolean;
  isPending: boolean;
}

export const FileRow = memo(function FileRow({
  file,
  uploaderName,
  canDelete,
  isPending,
}: FileRowProps): ReactNode {
  const { submit } = useSync();
  const submitWithUndo = useUndoableSubmit();
  const openFile = useOpenFile();
  const exportAction = useExportAction(file);
  const key = { tripId: file.tripId, fileId: file.id };
  const menu = (
    <OverflowMenu
      label={`Options for ${file.name}`}
      actions={[
        {
          label: file.isPermit ? "This isn't the permit" : "Mark as the permit",
          icon: permitIcon,
          onPress: () => submit({ type: "file.markPermit", ...key, isPermit: !file.isPermit }),
        },
        exportAction,
        canDelete && {
          label: "Delete",
          icon: deleteIcon,
          destructive: true,
          onPress: () => submitWithUndo({ type: "file.delete", ...key }, `Deleted ${file.name}`),
        },
      ]}
    />
  );
  return (
    <ListRow
      leading={<IconTile {...FILE_TILES[file.type]} />}
      title={file.name}
      subtitle={`${formatFileDetails(file)} · ${uploaderName}`}
      control={menu}
      onPress={() => openFile(file)}
    >
      <CopyStatus file={file} />
      {isPending && <PendingMark />}
    </ListRow>
  );
});
