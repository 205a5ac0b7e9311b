import infoIcon from "@iconify-icons/mdi/information-outline";
import openIcon from "@iconify-icons/mdi/open-in-new";
import { useQuery } from "@tanstack/react-query";
import type { TripFile } from "@trailmuster/contract/files";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Banner } from "@/components/feedback/Banner";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ActionBar } from "@/components/layout/ActionBar";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TripGate } from "@/components/layout/TripGate";
import { useEngine } from "@/contexts/SessionContext";
import type { ScreenProps } from "@/core/routes";
import { useCopyState } from "@/hooks/useFiles";
import { useToast } from "@/hooks/useToast";
import { openCopyExternally, PREVIEW_FILE_TYPES } from "@/services/device/fileViewer";
import { FilePreview } from "./FilePreview";
import { getFileErrorMessage } from "./fileErrors";
import { formatFileDetails, PAPER_PERMIT_TEXT, SAVED_TEXT } from "./fileText";
import { TransferProgress } from "./TransferProgress";
import { useExportAction } from "./useExportAction";

const TITLE = "File";
const OPEN_LABEL = Platform.select({ web: "Open", default: "Open in another app" });

function SavedContent({ file, uri }: { file: TripFile; uri: string }): ReactNode {
  const showToast = useToast();
  const openExternally = (): Promise<void> =>
    openCopyExternally(uri, file).catch(error =>
      showToast({ message: getFileErrorMessage(error) }),
    );
  return (
    <>
      {PREVIEW_FILE_TYPES.includes(file.type) ? (
        <FilePreview file={file} uri={uri} />
      ) : (
        <ScrollContent>
          <EmptyState title={SAVED_TEXT} message="It opens outside Trailmuster, with no signal." />
        </ScrollContent>
      )}
      <ActionBar>
        <Button variant="outlined" icon={openIcon} label={OPEN_LABEL} onPress={openExternally} />
      </ActionBar>
    </>
  );
}

function FileContent({ file }: { file: TripFile }): ReactNode {
  const { copies } = useEngine();
  const copy = useCopyState(file.id);
  const query = useQuery({
    queryKey: ["fileUri", file.id],
    queryFn: () => copies.requestUri(file),
    gcTime: 0,
  });
  if (query.data) return <SavedContent file={file} uri={query.data} />;
  if (copy?.status === "saved" && !query.error) return null;
  return (
    <ScrollContent>
      {query.error ? (
        <EmptyState
          title="Couldn't open this file"
          message={getFileErrorMessage(query.error)}
          landscape="canyon"
        >
          <Button label="Retry" onPress={query.refetch} />
        </EmptyState>
      ) : (
        <Card padded>
          <TransferProgress
            verb="Downloading"
            fileName={file.name}
            progress={copy?.status === "downloading" ? copy.progress : 0}
          />
        </Card>
      )}
    </ScrollContent>
  );
}

function FileViewer({ file }: { file: TripFile }): ReactNode {
  const exportAction = useExportAction(file);
  return (
    <Screen>
      <ScreenHeader title={file.name} subtitle={formatFileDetails(file)}>
        <IconButton {...exportAction} />
      </ScreenHeader>
      {file.isPermit && (
        <Banner icon={infoIcon} tint="blue" message={PAPER_PERMIT_TEXT} fullWidth />
      )}
      <FileContent file={file} />
    </Screen>
  );
}

function DeletedFile(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScrollContent>
        <EmptyState
          title="This file is no longer on the trip"
          message="The trip's Activity says what happened to it."
          landscape="canyon"
        />
      </ScrollContent>
    </Screen>
  );
}

export function FileScreen({ route }: ScreenProps<"File">): ReactNode {
  const { tripId, fileId } = route.params;
  return (
    <TripGate tripId={tripId} title={TITLE}>
      {({ files }) => {
        const file = files.find(({ id }) => id === fileId);
        return file ? <FileViewer file={file} /> : <DeletedFile />;
      }}
    </TripGate>
  );
}
