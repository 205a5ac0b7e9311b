import type { ReactNode } from "react";
import type { FilePreviewProps } from "./FilePreview";

const IMAGE_STYLE = { flex: 1, minHeight: 0, width: "100%", objectFit: "contain" } as const;

export function FilePreview({ file, uri }: FilePreviewProps): ReactNode {
  return <img src={uri} alt={file.name} style={IMAGE_STYLE} />;
}
