import { useNavigation } from "@react-navigation/native";
import type { TripFile } from "@trailmuster/contract/files";
import { atom, useAtomValue } from "jotai";
import { useCallback, useMemo } from "react";
import { useEngine } from "@/contexts/SessionContext";
import { openCopyExternally, PREVIEW_FILE_TYPES } from "@/services/device/fileViewer";
import type { CopyState } from "@/sync/files/copies";
import { useCheckOut } from "./useCheckOut";
import { useTripField } from "./useTrips";

/** Returns undefined if the device has no copy and is not downloading one. */
export function useCopyState(fileId: string): CopyState | undefined {
  const { states } = useEngine().copies;
  return useAtomValue(useMemo(() => atom(get => get(states)[fileId]), [states, fileId]));
}

export function useSavedFileCount(files: readonly TripFile[] | undefined): number {
  const { states } = useEngine().copies;
  const countAtom = useMemo(
    () => atom(get => files?.filter(({ id }) => get(states)[id]?.status === "saved").length ?? 0),
    [states, files],
  );
  return useAtomValue(countAtom);
}

/** Returns a function that shows a file in the app, or in the viewer that the platform offers. */
export function useOpenFile(): (file: TripFile) => Promise<void> {
  const navigation = useNavigation();
  const { copies } = useEngine();
  return useCallback(
    async file => {
      // The screen also shows a download's progress, and offers other ways when no viewer opens.
      const showScreen = (): void =>
        navigation.navigate("File", { tripId: file.tripId, fileId: file.id });
      const uri = !PREVIEW_FILE_TYPES.includes(file.type) && (await copies.findUri(file));
      return uri ? openCopyExternally(uri, file).catch(showScreen) : showScreen();
    },
    [navigation, copies],
  );
}

/** Returns a function that opens the permit's file, or undefined without one or after check-out. */
export function useShowPermit(tripId: string): (() => void) | undefined {
  const openFile = useOpenFile();
  const permitFile = useTripField(tripId, "files")?.find(file => file.isPermit);
  const { isOut } = useCheckOut(tripId);
  return permitFile && !isOut ? () => openFile(permitFile) : undefined;
}
