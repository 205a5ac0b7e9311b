import offlineIcon from "@iconify-icons/mdi/cloud-off-outline";
import fileIcon from "@iconify-icons/mdi/file-document-outline";
import { useMutation } from "@tanstack/react-query";
import { ApiError } from "@trailmuster/contract/errors";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Banner } from "@/components/feedback/Banner";
import { FieldError } from "@/components/forms/FieldError";
import { TextField } from "@/components/forms/TextField";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { useSyncStatus } from "@/hooks/useSync";
import { pickGearListFile } from "@/services/api/gearLists";
import type { ChosenList } from "./importSources";

const EXAMPLE_TEXT = "Kitchen:\nStove\nFuel canister x2";

interface FileSourceProps {
  text: string;
  onChangeText(text: string): void;
  onChoose(list: ChosenList): void;
}

function describePickerError(error: Error): string {
  return error instanceof ApiError
    ? error.message
    : "Couldn't open that file. Try again, or paste its text.";
}

export function FileSource({ text, onChangeText, onChoose }: FileSourceProps): ReactNode {
  const { isOnline } = useSyncStatus();
  const picker = useMutation({
    mutationFn: pickGearListFile,
    onSuccess(file) {
      if (file) onChoose({ source: "file", title: file.name, bytes: file.bytes });
    },
  });

  function chooseText(): void {
    onChoose({
      source: "file",
      title: "Pasted list",
      bytes: new TextEncoder().encode(text).buffer,
    });
  }

  return (
    <>
      {!isOnline && (
        <Banner icon={offlineIcon} message="Reading a file or pasted text needs a connection." />
      )}
      <CardList>
        <ListRow
          title="Choose a file"
          subtitle="An Excel workbook, CSV, a LighterPack export, Markdown or plain text"
          leading={<IconTile icon={fileIcon} tint="blue" />}
          onPress={picker.mutate}
        />
      </CardList>
      <FieldError message={picker.error && describePickerError(picker.error)} />
      <TextField
        label="Or paste a list"
        hint="Rows copied from a spreadsheet, a checklist, or one item per line."
        placeholder={EXAMPLE_TEXT}
        multiline
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <Button label="Preview" disabled={text.trim() === ""} onPress={chooseText} />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160, maxHeight: 240 } });
