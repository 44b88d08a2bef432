import { SongRoute } from "@/components/song-route";
import { SetEditorScreen } from "@/features/set-editor/set-editor-screen";

export default function SetEditorRoute() {
  return <SongRoute screen={SetEditorScreen} />;
}
