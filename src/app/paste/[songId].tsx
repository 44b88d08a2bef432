import { SongRoute } from "@/components/song-route";
import { PasteSheetScreen } from "@/features/paste-sheet/paste-sheet-screen";

export default function PasteSheetRoute() {
  return <SongRoute screen={PasteSheetScreen} />;
}
