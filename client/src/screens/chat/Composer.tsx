import sendIcon from "@iconify-icons/mdi/send";
import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import { messageTextSchema } from "@trailmuster/contract/messages";
import { countCharacters } from "@trailmuster/contract/text";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { FieldError } from "@/components/forms/FieldError";
import { spacing } from "@/core/theme";
import { useDraft } from "@/hooks/useDraft";
import { useSync } from "@/hooks/useSync";
import { createStyles } from "@/hooks/useTheme";
import { ComposerInput } from "./ComposerInput";

const MAX_INPUT_HEIGHT = 140;

/** A blank draft cannot be sent, but it is not an error. */
function getDraftError(draft: string): string | undefined {
  const characterCount = countCharacters(draft);
  if (characterCount === 0) return undefined;
  const error = messageTextSchema.safeParse(draft).error?.issues.at(-1)?.message;
  const excessCount = characterCount - TEXT_LIMITS.message;
  return excessCount > 0 ? `${error} Shorten it by ${excessCount} to send.` : error;
}

export function Composer({ tripId, onSend }: { tripId: string; onSend(): void }): ReactNode {
  const styles = useStyles();
  const sync = useSync();
  const [draft, setDraft] = useDraft(tripId);
  const text = messageTextSchema.safeParse(draft).data;

  async function sendMessage(): Promise<void> {
    if (!text) return;
    const submission = sync.submit({
      type: "message.send",
      tripId,
      messageId: randomUUID(),
      text,
      writtenAt: new Date().toISOString(),
    });
    setDraft("");
    onSend();
    const isStored = (await submission) !== null;
    if (!isStored) setDraft(draft);
  }

  return (
    <View style={styles.composer}>
      <FieldError message={getDraftError(draft)} />
      <View style={styles.controls}>
        <ComposerInput
          label="Message the crew"
          placeholder="Message the crew"
          hideLabel
          value={draft}
          onChangeText={setDraft}
          onEnter={sendMessage}
          containerStyle={styles.field}
          style={styles.input}
        />
        <View style={styles.sendButton}>
          <IconButton icon={sendIcon} label="Send" filled disabled={!text} onPress={sendMessage} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  field: { flex: 1 },
  input: { maxHeight: MAX_INPUT_HEIGHT },
  sendButton: { paddingBottom: 2 },
}));
