import { ApiError } from "@trailmuster/contract/errors";
import { Platform } from "react-native";
import { NetworkError } from "@/services/api/transport";
import { FileStorageError } from "@/sync/files/copies";

export function getFileErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof NetworkError)
    return "This file isn't on this device, so it needs a connection.";
  if (error instanceof FileStorageError)
    return "Couldn't save this file. Free up some space on this device.";
  return Platform.select({
    web: "Your browser blocked that. Allow pop-ups for this site, or download the file.",
    default: "No app on this phone could open that file.",
  });
}
