import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScrollContent } from "@/components/ScrollContent";
import { SkeletonList } from "@/components/Skeleton";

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
