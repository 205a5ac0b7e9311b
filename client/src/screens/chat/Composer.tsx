import closeIcon from "@iconify-icons/mdi/close";
import sendIcon from "@iconify-icons/mdi/send";
import { useIsFocused } from "@react-navigation/native";
import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import type { Actor, Member } from "@trailmuster/contract/members";
import { messageTextSchema } from "@trailmuster/contract/messages";
import { countCharacters } from "@trailmuster/contract/text";
import { randomUUID } from "expo-crypto";
import { memo, type ReactNode, startTransition, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { FieldError } from "@/components/forms/FieldError";
import { BottomBar } from "@/components/layout/BottomBar";
import { getMemberName } from "@/core/members";
import { spacing } from "@/core/theme";
import { useDraft } from "@/hooks/useDraft";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useSync } from "@/hooks/useSync";
import { EMPTY_DRAFT } from "@/sync/trips/drafts";
import { ComposerInput } from "./ComposerInput";
import { MentionPicker } from "./MentionPicker";
import {
  findMentionQuery,
  findMentions,
  insertMention,
  listMentionTargets,
  type MentionTarget,
  suggestTargets,
} from "./mentions";
import { QuoteBlock } from "./QuoteBlock";
import { useMessage } from "./useMessage";

const MAX_INPUT_HEIGHT = 140;
// A browser would move the focus to the button, which closes an on-screen keyboard.
const KEEP_FOCUS_PROPS = { onMouseDown: (event: Event) => event.preventDefault() };

/** A blank draft cannot be sent, but it is not an error. */
function getDraftError(draft: string): string | undefined {
  const characterCount = countCharacters(draft);
  if (characterCount === 0) return undefined;
  const error = messageTextSchema.safeParse(draft).error?.issues.at(-1)?.message;
  const excessCount = characterCount - TEXT_LIMITS.message;
  return excessCount > 0 ? `${error} Shorten it by ${excessCount} to send.` : error;
}

/** Renders nothing in a covered tab, because VoiceOver reads an error as soon as it mounts. */
function DraftError({ draft }: { draft: string }): ReactNode {
  return useIsFocused() && <FieldError message={getDraftError(draft)} />;
}

interface ComposerProps {
  tripId: string;
  members: readonly Member[];
  actor: Actor;
  onSend(): void;
}

export const Composer = memo(function Composer(props: ComposerProps): ReactNode {
  const { tripId, members, actor, onSend } = props;
  const isTextLarge = useIsTextLarge();
  const sync = useSync();
  const { text: draftText, replyToId } = useDraft(tripId);
  const text = messageTextSchema.safeParse(draftText).data;
  const inputRef = useRef<TextInput>(null);
  const replyTo = useMessage(tripId, replyToId);
  const [caretIndex, setCaretIndex] = useState(0);
  const targets = useMemo(() => listMentionTargets(members, actor), [members, actor]);
  const query = findMentionQuery(draftText, caretIndex);
  const suggestions = query ? suggestTargets(targets, query) : [];

  // A reply that was started before this mount must not open the keyboard over another tab.
  const previousReplyToIdRef = useRef(replyToId);
  useEffect(() => {
    const isNewReply = replyToId !== null && replyToId !== previousReplyToIdRef.current;
    previousReplyToIdRef.current = replyToId;
    if (!isNewReply) return;
    // Deferred, because the closing dialog first returns the focus to the message.
    const frame = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [replyToId]);

  function selectMention(target: MentionTarget): void {
    if (!query) return;
    const result = insertMention(draftText, query, target);
    sync.saveDraft(tripId, { text: result.text });
    setCaretIndex(result.caretIndex);
    inputRef.current?.focus();
  }

  async function submitMessage(validText: string): Promise<void> {
    const receipt = await sync.submit({
      type: "message.send",
      tripId,
      messageId: randomUUID(),
      text: validText,
      writtenAt: new Date().toISOString(),
      replyToId: replyTo?.id,
      ...findMentions(validText, targets),
    });
    if (!receipt) sync.restoreDraft(tripId, { text: draftText, replyToId });
  }

  function sendMessage(): void {
    if (!text) return;
    startTransition(() => {
      submitMessage(text);
      onSend();
    });
    sync.saveDraft(tripId, EMPTY_DRAFT);
  }

  /** Completes an unfinished name, or else sends. */
  function handleEnter(): void {
    const [suggestion] = suggestions;
    if (suggestion && suggestion.name !== query?.text) selectMention(suggestion);
    else sendMessage();
  }

  return (
    <>
      {suggestions.length > 0 && <MentionPicker targets={suggestions} onSelect={selectMention} />}
      <BottomBar style={styles.composer}>
        {replyTo && (
          <View style={styles.reply}>
            <QuoteBlock
              title={`Replying to ${getMemberName(members, replyTo.senderId)}`}
              text={replyTo.text}
            />
            <IconButton
              icon={closeIcon}
              label="Cancel reply"
              onPress={() => sync.saveDraft(tripId, { replyToId: null })}
            />
          </View>
        )}
        <DraftError draft={draftText} />
        <View style={styles.controls}>
          <ComposerInput
            ref={inputRef}
            label="Message the crew"
            placeholder={isTextLarge ? "Message" : "Message the crew"}
            hideLabel
            value={draftText}
            onChangeText={newText => sync.saveDraft(tripId, { text: newText })}
            onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end)}
            onEnter={handleEnter}
            containerStyle={styles.field}
            style={styles.input}
          />
          <View {...KEEP_FOCUS_PROPS} style={styles.sendButton}>
            <IconButton
              icon={sendIcon}
              label="Send"
              filled
              disabled={!text}
              onPress={sendMessage}
            />
          </View>
        </View>
      </BottomBar>
    </>
  );
});

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  reply: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  field: { flex: 1 },
  input: { maxHeight: MAX_INPUT_HEIGHT },
  sendButton: { paddingBottom: 2 },
});
