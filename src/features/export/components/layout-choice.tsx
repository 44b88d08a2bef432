import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { RadioCards } from "@/ui/choices";
import { usePalette } from "@/ui/palette";
import { useSafeAreaSize } from "@/ui/use-size";

const LIST_ROWS_PATH = Array.from({ length: 12 }, (_, row) => `M16 ${30 + row * 11.5}h104`).join(
  "",
);
/** For each card, the y offsets of the two line ends from the dot. */
const CARD_MOVE_OFFSETS = [
  [16, 8],
  [6, 7],
  [-3, 5],
  [-4, 0],
  [-9, -2],
  [-15, -7],
] as const;

interface Props {
  readonly hasDiagrams: boolean;
  onChange(hasDiagrams: boolean): void;
}

export function LayoutChoice({ hasDiagrams, onChange }: Props) {
  const { text, muted, border } = usePalette();
  const listIllustration = (
    <PageOutline>
      <Path d="M16 17h104" stroke={muted} strokeWidth={5} strokeLinecap="round" />
      <Path d={LIST_ROWS_PATH} stroke={border} strokeWidth={5} strokeLinecap="round" />
    </PageOutline>
  );
  const cardsIllustration = (
    <PageOutline>
      {CARD_MOVE_OFFSETS.map(([from, to], index) => (
        <G
          key={index}
          transform={`translate(${39 + (index % 2) * 58} ${36 + Math.floor(index / 2) * 52})`}
        >
          <Rect
            x={-25}
            y={-22}
            width={50}
            height={44}
            fill="none"
            stroke={muted}
            strokeOpacity={0.5}
          />
          <Path
            d={`M-16 ${3 - from}L0 3L16 ${3 - to}`}
            fill="none"
            stroke={muted}
            strokeWidth={1.5}
          />
          <Circle cy={3} r={3.5} fill={text} />
        </G>
      ))}
    </PageOutline>
  );

  return (
    <RadioCards
      label="Layout"
      options={[
        {
          value: false,
          label: "List only",
          detail: "One line per set",
          illustration: listIllustration,
        },
        {
          value: true,
          label: "List + diagrams",
          detail: "Cards to cut out",
          illustration: cardsIllustration,
        },
      ]}
      value={hasDiagrams}
      onChange={onChange}
    />
  );
}

function PageOutline({ children }: { readonly children: ReactNode }) {
  const { background, muted } = usePalette();
  const height = useSafeAreaSize().height < 720 ? 88 : 176;
  return (
    <Svg width={136} height={height} viewBox="0 0 136 176">
      <Rect
        x={1}
        y={1}
        width={134}
        height={174}
        rx={4}
        fill={background}
        stroke={muted}
        strokeOpacity={0.5}
      />
      {children}
    </Svg>
  );
}
