import { HASH_INSET_STEPS, isHash, type HashType } from "@/drill/field";
import { formatHashType } from "@/drill/format";
import { formatQuantity } from "@/drill/text";
import { useSave } from "@/hooks/use-save";
import { getSets, type Book } from "@/state/book";
import { updateSettings } from "@/state/edits";
import { useAppState } from "@/state/use-store";
import { Dialog, DialogActions } from "@/ui/dialog";
import { ErrorNotice } from "@/ui/notice";
import { Text } from "@/ui/text";

function describeAffectedSets(book: Book): string {
  const setCounts = book.songs
    .map((song) => getSets(book, song.id).filter((set) => isHash(set.fbRef)).length)
    .filter((setCount) => setCount > 0);
  const totalCount = setCounts.reduce((sum, setCount) => sum + setCount, 0);
  if (totalCount === 0) return "No sets are measured from a hash, so none will move on the field.";

  const steps = HASH_INSET_STEPS.college - HASH_INSET_STEPS.highSchool;
  const subject = `${formatQuantity(totalCount, "set")} in ${formatQuantity(setCounts.length, "song")}`;
  return `${subject} ${totalCount === 1 ? "is" : "are"} measured from a hash and will move ${steps} steps on the field. What you entered stays the same.`;
}

interface Props {
  readonly hashType: HashType;
  onClose(): void;
}

/** Asks for confirmation, then saves `hashType` to Settings. */
export function HashSwitchDialog({ hashType, onClose }: Props) {
  const book = useAppState((state) => state.book);
  const { saveEdit, saveError } = useSave();
  return (
    <Dialog title={`Switch to ${formatHashType(hashType).toLowerCase()}?`} onClose={onClose}>
      <Text>{describeAffectedSets(book)}</Text>
      <ErrorNotice message={saveError} />
      <DialogActions
        confirmLabel="Switch"
        onConfirm={() => saveEdit(updateSettings({ hashType }), onClose)}
        onCancel={onClose}
      />
    </Dialog>
  );
}
