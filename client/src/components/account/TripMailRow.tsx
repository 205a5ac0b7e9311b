import type { ReactNode } from "react";
import { usePreference } from "@/hooks/usePreference";
import { Switch } from "../controls/Switch";
import { PendingMark } from "../feedback/PendingMark";
import { ListRow } from "../lists/ListRow";

export function TripMailRow(): ReactNode {
  const { value, isPending, setValue } = usePreference("emailTripNews");
  return (
    <ListRow
      title="E-mail trip news"
      subtitle="Changes, mentions and what you missed"
      control={<Switch label="E-mail trip news" checked={value} onChange={setValue} />}
    >
      {isPending && <PendingMark />}
    </ListRow>
  );
}
