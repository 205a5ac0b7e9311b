import filesIcon from "@iconify-icons/mdi/paperclip";
import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { ReactNode } from "react";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { useSavedFileCount } from "@/hooks/useFiles";
import { useTripField } from "@/hooks/useTrips";
import { SAVED_TEXT } from "./fileText";

function describeCopies(savedCount: number, fileCount: number): string {
  if (savedCount === 0) return "Not on this device yet";
  return savedCount === fileCount ? SAVED_TEXT : `${savedCount} of ${fileCount} on this device`;
}

/** Overview's row for a trip that has files. */
export function FilesRow({ tripId }: { tripId: string }): ReactNode {
  const navigation = useNavigation();
  const files = useTripField(tripId, "files");
  const savedCount = useSavedFileCount(files);
  const fileCount = files?.length ?? 0;
  return (
    <ListRow
      leading={<IconTile icon={filesIcon} />}
      title={formatCount(fileCount, "file")}
      subtitle={describeCopies(savedCount, fileCount)}
      onPress={() => navigation.navigate("Files", { tripId })}
    />
  );
}
