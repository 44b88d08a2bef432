import { useState } from "react";
import { View } from "react-native";

import { formatShortCoordinate } from "@/drill/format";
import { parseRow } from "@/drill/sheet/parse-row";
import type { Performer } from "@/drill/sheet/split-sheet";
import { formatQuantity } from "@/drill/text";
import { useSettings } from "@/state/use-store";
import { Button } from "@/ui/button";
import { Checkable, getToggleClasses } from "@/ui/checkable";
import { Input } from "@/ui/input";
import { Section } from "@/ui/rows";
import { Text } from "@/ui/text";

const MAX_PERFORMERS_WITHOUT_FILTER = 6;
const INITIAL_VISIBLE_COUNT = 20;

interface Props {
  readonly performers: readonly Performer[];
  readonly selected?: Performer;
  onSelect(key: string | null): void;
}

export function PerformerPicker({ performers, selected, onSelect }: Props) {
  const [filterText, setFilterText] = useState("");
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  const hasFilter = performers.length > MAX_PERFORMERS_WITHOUT_FILTER;
  const query = hasFilter ? filterText.trim().toLowerCase() : "";
  const matches = performers.filter(({ name, detail }) =>
    `${name} ${detail}`.toLowerCase().includes(query),
  );
  // A long list collapses to the selection, so that the preview below it is visible.
  const isCollapsed = hasFilter && selected !== undefined;

  return (
    <Section title={`${formatQuantity(performers.length, "performer")}: which are you?`}>
      {hasFilter && (
        <Input
          label="Filter performers"
          placeholder="Filter by label, name or ID"
          autoCapitalize="none"
          autoCorrect={false}
          value={filterText}
          onChangeText={(text) => {
            setFilterText(text);
            onSelect(null);
          }}
        />
      )}
      <View role="radiogroup" aria-label="Performer" className="gap-1">
        {(isCollapsed ? [selected] : matches.slice(0, visibleCount)).map((performer) => (
          <PerformerRadio
            key={performer.key}
            performer={performer}
            isSelected={performer === selected}
            onPress={() => onSelect(performer.key)}
          />
        ))}
      </View>
      {isCollapsed && (
        <Button label="Choose another" preset="plain" onPress={() => onSelect(null)} />
      )}
      {!isCollapsed && matches.length === 0 && (
        <Text color="muted">No performer matches that.</Text>
      )}
      {!isCollapsed && matches.length > visibleCount && (
        <Button
          label={`Show more of ${matches.length}`}
          preset="plain"
          onPress={() => setVisibleCount(visibleCount * 3)}
        />
      )}
    </Section>
  );
}

interface PerformerRadioProps {
  readonly performer: Performer;
  readonly isSelected: boolean;
  onPress(): void;
}

function PerformerRadio({ performer, isSelected, onPress }: PerformerRadioProps) {
  const { name, detail, rows } = performer;
  const names = useSettings();
  let summary = formatQuantity(rows.length, "set");
  // The first coordinate lets an unlabeled performer find their sheet without knowing its ID.
  const firstRow = rows[0] && parseRow(rows[0], names);
  if (firstRow && "entry" in firstRow) {
    summary += `, from ${formatShortCoordinate(firstRow.entry, names)}`;
  }
  return (
    <Checkable
      role="radio"
      isChecked={isSelected}
      onPress={onPress}
      className={`min-h-11 rounded-control px-3 py-1.5 ${getToggleClasses(isSelected)}`}
    >
      <Text variant="name" color={isSelected ? "accent" : "text"}>
        {name}
        <Text variant="small" color="muted">{`  ${detail}`}</Text>
      </Text>
      <Text variant="small">{summary}</Text>
    </Checkable>
  );
}
