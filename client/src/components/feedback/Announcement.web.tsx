import type { CSSProperties, ReactNode } from "react";
import type { AnnouncementProps } from "./Announcement";

export function Announcement({ message }: AnnouncementProps): ReactNode {
  return (
    <div role="log" style={visuallyHiddenStyle}>
      {message}
    </div>
  );
}

const visuallyHiddenStyle: CSSProperties = {
  position: "absolute",
  width: 1,
  height: 1,
  overflow: "hidden",
  clipPath: "inset(50%)",
};
