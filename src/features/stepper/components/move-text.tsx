import { ShortCoordinate } from "@/components/set-line";
import { formatCrossings, getHalfwayCoordinate, isHold, type Move } from "@/drill/move";
import { useAppState } from "@/state/use-store";
import { Text } from "@/ui/text";

export const MOVE_LINE_HEIGHT = 20;
const LINE_CLASSES = "text-[15px] leading-[20px]";

export interface LineCountProps {
  /** Fixes the height and truncates each line. If omitted, the text wraps. */
  readonly lineCount?: 2 | 3;
}

interface MoveTextProps extends LineCountProps {
  readonly title: string;
  readonly move: Move;
}

export function MoveText({ title, move, lineCount }: MoveTextProps) {
  const showHalfway = useAppState((state) => state.stepper.showHalfway);
  const numberOfLines = lineCount ? 1 : undefined;
  const lineProps = { variant: "span", numberOfLines, className: LINE_CLASSES } as const;
  const crossings = formatCrossings(move);
  const hasInlineCrossings = lineCount === 2 && crossings !== "";

  return (
    <>
      <Text {...lineProps}>
        <Text variant="strongSpan">{title}</Text>
        {hasInlineCrossings && <MutedSpan text=" · Cross " />}
        {hasInlineCrossings && crossings}
      </Text>
      {crossings !== "" && !hasInlineCrossings && (
        <Text {...lineProps}>
          <MutedSpan text="Cross " />
          {crossings}
        </Text>
      )}
      {isHold(move) && (
        <Text {...lineProps} color="muted">
          Same spot
        </Text>
      )}
      {showHalfway && !isHold(move) && (
        <Text {...lineProps}>
          <MutedSpan text="Halfway " />
          <ShortCoordinate coordinate={getHalfwayCoordinate(move)} variant="span" />
        </Text>
      )}
    </>
  );
}

function MutedSpan({ text }: { readonly text: string }) {
  return (
    <Text variant="span" color="muted">
      {text}
    </Text>
  );
}

interface SongBoundaryTextProps {
  readonly title: string;
  readonly detail: string;
  readonly isLink?: boolean;
}

/** Replaces `MoveText` before the first set and after the last. */
export function SongBoundaryText({ title, detail, isLink }: SongBoundaryTextProps) {
  return (
    <>
      <Text variant="strongSpan" className={LINE_CLASSES}>
        {title}
      </Text>
      <Text
        variant={isLink ? "strongSpan" : "span"}
        color={isLink ? "accent" : "muted"}
        numberOfLines={1}
        className={LINE_CLASSES}
      >
        {detail}
      </Text>
    </>
  );
}
