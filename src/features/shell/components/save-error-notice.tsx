import { SAVE_FAILED_MESSAGE } from "@/state/book-slice";
import { useAppState, useAppStore } from "@/state/use-store";
import { Notice, NoticeButton } from "@/ui/notice";

const DETAILS = {
  writeFailed: "Your latest changes aren't saved, and will be lost if the app closes.",
  editBlocked: "Nothing was changed, since that part of your book can't be read just now.",
};

export function SaveErrorNotice() {
  const saveStatus = useAppState((state) => state.saveStatus);
  const { saveBook, loadBook, discardUnsavedEdits } = useAppStore().getState();
  if (saveStatus === "saved") return null;

  return (
    <Notice kind="error" title={SAVE_FAILED_MESSAGE} detail={DETAILS[saveStatus]} className="mb-2">
      {saveStatus === "writeFailed" ? (
        <>
          <NoticeButton label="Try again" onPress={saveBook} />
          <NoticeButton label="Discard" onPress={discardUnsavedEdits} />
        </>
      ) : (
        <NoticeButton label="OK" onPress={loadBook} />
      )}
    </Notice>
  );
}
