import photoIcon from "@iconify-icons/mdi/image-outline";
import plusIcon from "@iconify-icons/mdi/plus";
import { formatFileSize, sumFileSizes, type TripFile } from "@trailmuster/contract/files";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { ActionBar } from "@/components/layout/ActionBar";
import { CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { Text } from "@/components/text/Text";
import { getMemberName } from "@/core/members";
import type { ScreenProps } from "@/core/routes";
import { useSyncStatus } from "@/hooks/useSync";
import { pickDocuments, pickPhotos } from "@/services/device/filePicker";
import type { TripView } from "@/sync/views";
import { FileRow } from "./FileRow";
import { PAPER_PERMIT_TEXT } from "./fileText";
import { UploadList } from "./UploadList";
import { useUploadActions } from "./useUploadActions";

const TITLE = "Files";
const TYPES_TEXT = `PDF, JPEG, PNG or GPX, up to ${formatFileSize(BYTE_LIMITS.file)} each`;
const TOTAL_TEXT = formatFileSize(BYTE_LIMITS.filesPerTrip);

function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="quiet">
      {text}
    </Text>
  );
}

function AddFileBar({ tripId }: { tripId: string }): ReactNode {
  const { isOnline } = useSyncStatus();
  const { addFiles } = useUploadActions(tripId);
  // The buttons stay enabled, because `isOnline` is also false while the server is only slow.
  return (
    <ActionBar>
      {!isOnline && <Footnote text="Adding a file needs a connection." />}
      <Button icon={plusIcon} label="Add a file" onPress={() => addFiles(pickDocuments)} />
      {Platform.OS === "ios" && (
        <Button
          variant="outlined"
          icon={photoIcon}
          label="Add a photo"
          onPress={() => addFiles(pickPhotos)}
        />
      )}
    </ActionBar>
  );
}

function FileSections({ view }: { view: TripView }): ReactNode {
  const { files, actor, members, pendingIds } = view;
  const permitFile = files.find(file => file.isPermit);
  const otherFiles = files.filter(file => file !== permitFile).reverse();

  function renderRow(file: TripFile): ReactNode {
    const name = getMemberName(members, file.uploadedBy);
    return (
      <FileRow
        key={file.id}
        file={file}
        uploaderName={file.uploadedBy === actor.memberId ? "You" : name}
        canDelete={isOwnerOrOrganizer(actor, file.uploadedBy)}
        isPending={pendingIds.has(file.id)}
      />
    );
  }

  return (
    <>
      {permitFile && (
        <Section title="Permit">
          <CardList>{renderRow(permitFile)}</CardList>
          <Footnote text={PAPER_PERMIT_TEXT} />
        </Section>
      )}
      {otherFiles.length > 0 && (
        <Section title={permitFile ? "Other files" : "For the whole crew"}>
          <CardList>{otherFiles.map(renderRow)}</CardList>
          {!permitFile && (
            <Footnote text="Is one of these the permit? Mark it in its menu, and it opens in one tap during the trip." />
          )}
        </Section>
      )}
      <Footnote
        text={`${formatFileSize(sumFileSizes(files))} of ${TOTAL_TEXT} used. ${TYPES_TEXT}.`}
      />
    </>
  );
}

function TripFiles({ view }: { view: TripView }): ReactNode {
  const { trip, files } = view;
  const emptyState = files.length === 0 && (
    <EmptyState
      title="No files yet"
      message={`Add the permit, maps and routes, and they open on everyone's phone with no signal. ${TYPES_TEXT} and ${TOTAL_TEXT} in all.`}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={trip.name} />
      <SyncBanner tripId={trip.id} />
      <ScrollContent>
        <UploadList tripId={trip.id} files={files} fallback={emptyState} />
        {files.length > 0 && <FileSections view={view} />}
      </ScrollContent>
      <AddFileBar tripId={trip.id} />
    </Screen>
  );
}

export function FilesScreen({ route }: ScreenProps<"Files">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => <TripFiles view={view} />}
    </TripGate>
  );
}
