import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { ScrollContent } from "@/components/layout/ScrollContent";

export function PreviewSkeleton(): ReactNode {
  return (
    <ScrollContent>
      <SkeletonList />
    </ScrollContent>
  );
}

interface PreviewFailureProps {
  title: string;
  message: string;
  onRetry?(): void;
  onChangeList(): void;
}

export function PreviewFailure({
  title,
  message,
  onRetry,
  onChangeList,
}: PreviewFailureProps): ReactNode {
  return (
    <ScrollContent>
      <EmptyState title={title} message={message} landscape="canyon">
        {onRetry && <Button label="Retry" onPress={onRetry} />}
        <Button
          variant={onRetry ? "text" : "primary"}
          label="Choose another list"
          onPress={onChangeList}
        />
      </EmptyState>
    </ScrollContent>
  );
}
