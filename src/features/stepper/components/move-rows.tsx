import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { ShapeLayer } from "@/components/shape-layer";
import type { SongProps } from "@/components/song-route";
import { buildDotShapes } from "@/diagram/dots";
import { formatCounts } from "@/drill/format";
import { formatLabel } from "@/drill/label";
import { formatStepSize } from "@/drill/move";
import { joinWithDots } from "@/drill/text";
import { Icon } from "@/ui/icon";
import { useTextScale } from "@/ui/use-size";

import { useSelection } from "../selection-context";
import { MOVE_LINE_HEIGHT, MoveText, SongBoundaryText, type LineCountProps } from "./move-text";

function renderLegendDot(kind: "previous" | "next") {
  // Test ids identify dots on the field only.
  const shapes = buildDotShapes({ kind, x: 10, y: 10, radius: 9 }).map((shape) => ({
    ...shape,
    testID: undefined,
  }));
  return <ShapeLayer x={0} y={0} width={20} height={20} shapes={shapes} />;
}

const PREVIOUS_DOT = renderLegendDot("previous");
const NEXT_DOT = renderLegendDot("next");
const FLAG_ICON = <Icon icon={Flag} color="muted" size={20} />;
const NEXT_SONG_ICON = <Icon icon={ChevronsRight} color="accent" size={20} />;

export function MoveInRow({ lineCount }: LineCountProps) {
  const { previous, moveIn } = useSelection();
  return (
    <MoveRow icon={previous ? PREVIOUS_DOT : FLAG_ICON} lineCount={lineCount}>
      {previous && moveIn ? (
        <MoveText title={`From ${formatLabel(previous)}`} move={moveIn} lineCount={lineCount} />
      ) : (
        <SongBoundaryText title="First set" detail="The song starts here" />
      )}
    </MoveRow>
  );
}

export function MoveOutRow({ lineCount }: LineCountProps) {
  const { next, moveOut } = useSelection();
  if (next && moveOut) {
    const destination = `To ${formatLabel(next)}`;
    const title = joinWithDots(destination, formatCounts(next.counts), formatStepSize(moveOut));
    return (
      <MoveRow icon={NEXT_DOT} lineCount={lineCount}>
        <MoveText title={title} move={moveOut} lineCount={lineCount} />
      </MoveRow>
    );
  }
  return (
    <MoveRow icon={FLAG_ICON} lineCount={lineCount}>
      <SongBoundaryText title="Last set" detail="The song ends here" />
    </MoveRow>
  );
}

interface NextSongRowProps extends LineCountProps, SongProps {
  onPress(): void;
}

export function NextSongRow({ song, lineCount, onPress }: NextSongRowProps) {
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      <MoveRow icon={NEXT_SONG_ICON} lineCount={lineCount}>
        <SongBoundaryText title="Last set" detail={`Go on to ${song.title}`} isLink />
      </MoveRow>
    </Pressable>
  );
}

interface MoveRowProps extends LineCountProps {
  readonly icon: ReactNode;
  readonly children: ReactNode;
}

function MoveRow({ icon, lineCount, children }: MoveRowProps) {
  const lineHeight = MOVE_LINE_HEIGHT * useTextScale();
  return (
    <View className="flex-row gap-2 py-1">
      {icon}
      <View className="flex-1" style={{ height: lineCount && lineCount * lineHeight }}>
        {children}
      </View>
    </View>
  );
}
