import type { ReactNode } from "react";
import { Avatar } from "@/components/images/Avatar";
import type { CostScope } from "./costScope";

export function MemberAvatar({
  scope,
  memberId,
}: {
  scope: CostScope;
  memberId: string;
}): ReactNode {
  const member = scope.members.find(({ id }) => id === memberId);
  return member && <Avatar person={member} />;
}
