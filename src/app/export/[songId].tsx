import { SongRoute } from "@/components/song-route";
import { ExportScreen } from "@/features/export/export-screen";

export default function ExportRoute() {
  return <SongRoute screen={ExportScreen} />;
}
