import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

export interface AnnouncementProps {
  message: string | null;
}

/** Has the screen reader speak each new `message`. Nothing is displayed. */
export function Announcement({ message }: AnnouncementProps): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return null;
}
