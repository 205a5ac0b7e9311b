import alertIcon from "@iconify-icons/mdi/alert-outline";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import type { PropsWithChildren, ReactNode } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { Banner } from "@/components/feedback/Banner";
import { FormScreen } from "@/components/forms/FormScreen";
import type { RecordEditor } from "./useRecordEditor";

interface RecordFormProps extends PropsWithChildren {
  editor: RecordEditor<unknown>;
  title: string;
  isDirty: boolean;
  onSave(): void;
  /** Absent while there is no record to delete. */
  onDelete: (() => void) | undefined;
}

export function RecordForm({ editor, onDelete, children, ...props }: RecordFormProps): ReactNode {
  return (
    <FormScreen
      {...props}
      headerAction={onDelete && <IconButton icon={deleteIcon} label="Delete" onPress={onDelete} />}
      isSaved={editor.isFinished}
      error={editor.refusal}
    >
      {editor.isDeletedElsewhere && (
        <Banner
          icon={alertIcon}
          message="Someone deleted this while you were editing. Save adds it again."
        />
      )}
      {children}
    </FormScreen>
  );
}
