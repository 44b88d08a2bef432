import { SongRoute } from "@/components/song-route";
import { SetListScreen } from "@/features/set-list/set-list-screen";

export default function SetListRoute() {
  return <SongRoute screen={SetListScreen} />;
}
