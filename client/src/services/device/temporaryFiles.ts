import { Directory, Paths } from "expo-file-system";

// The files that were handed to the share sheet, and the pickers' copies of the user's own.
const TEMPORARY_ENTRY_NAME =
  /\.(csv|ics|json|txt)$|^(DocumentPicker|ImageManipulator|ImagePicker)$/;

export async function removeTemporaryFiles(): Promise<void> {
  for (const entry of new Directory(Paths.cache).list()) {
    if (TEMPORARY_ENTRY_NAME.test(entry.name)) entry.delete();
  }
}
