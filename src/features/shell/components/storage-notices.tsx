import { ScrollView, useWindowDimensions } from "react-native";

import { OrphanedSetsNotice } from "./orphaned-sets-notice";
import { ReadErrorNotice } from "./read-error-notice";
import { SaveErrorNotice } from "./save-error-notice";

export function StorageNotices() {
  const maxHeight = useWindowDimensions().height * 0.4;
  return (
    <ScrollView className="w-full max-w-column grow-0 self-center px-4" style={{ maxHeight }}>
      <SaveErrorNotice />
      <ReadErrorNotice />
      <OrphanedSetsNotice />
    </ScrollView>
  );
}
