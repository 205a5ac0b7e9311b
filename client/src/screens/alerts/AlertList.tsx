import { useIsFocused } from "@react-navigation/native";
import type { Inbox } from "@trailmuster/contract/inbox";
import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/components/controls/Button";
import { CardList } from "@/components/layout/Card";
import { isNewEntry, listInboxEntries } from "@/core/inboxEntries";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useNow } from "@/hooks/useNow";
import { useOpenPath } from "@/hooks/useOpenPath";
import { AlertRow } from "./AlertRow";
import { useSeenAlerts } from "./useSeenAlerts";

const PAGE_SIZE = 30;

/** Showing the list marks it as seen. Its new rows keep their badge until the screen closes. */
export function AlertList({ inbox }: { inbox: Inbox }): ReactNode {
  const nowMs = useNow();
  const openPath = useOpenPath();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const { seenAt, markSeen } = useSeenAlerts(inbox);
  const [initialSeenAt, setInitialSeenAt] = useState(seenAt);
  const isLoaded = initialSeenAt !== undefined;
  if (!isLoaded && seenAt !== undefined) setInitialSeenAt(seenAt);

  const entries = listInboxEntries(inbox);
  const newestCreatedAt = entries[0]?.createdAt ?? "";
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const needsMark = isLoaded && isFocused && isAppActive && newestCreatedAt > (seenAt ?? "");
  useEffect(() => {
    if (needsMark) markSeen(newestCreatedAt);
  }, [needsMark, newestCreatedAt, markSeen]);

  return (
    <>
      <CardList>
        {entries.slice(0, shownCount).map(entry => (
          <AlertRow
            key={entry.id}
            entry={entry}
            isNew={isLoaded && isNewEntry(entry, initialSeenAt)}
            nowMs={nowMs}
            onOpen={openPath}
          />
        ))}
      </CardList>
      {entries.length > shownCount && (
        <Button
          variant="text"
          label="Show older"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
