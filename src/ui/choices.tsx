import type { ReactNode } from "react";
import { View } from "react-native";

import { Checkable } from "./checkable";
import { Text } from "./text";

interface Option<T> {
  readonly value: T;
  readonly label: string;
}

interface RadioGroupProps<T, O = Option<T>> {
  readonly label: string;
  readonly options: readonly O[];
  readonly value: T | null;
  onChange(value: T): void;
}

export function SegmentedControl<T>(props: RadioGroupProps<T> & { readonly className?: string }) {
  const { label, options, value, onChange, className = "" } = props;
  const isCompact = options.length > 3;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-control bg-surface ${className}`}
    >
      {options.map((option, index) => (
        <Checkable
          key={index}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-11 min-w-11 p-0.5 ${isCompact ? "flex-1" : "shrink grow"}`}
        >
          <View
            className={`grow justify-center rounded-[10px] px-1 py-0.5 ${option.value === value ? "bg-accent-fill" : ""}`}
          >
            <Text
              variant={isCompact ? "smallStrong" : "strong"}
              color={option.value === value ? "on-fill" : "text"}
              limitScaling
              className="text-center"
            >
              {isCompact ? option.label.replace(" ", "\n") : option.label}
            </Text>
          </View>
        </Checkable>
      ))}
    </View>
  );
}

interface ChipProps {
  readonly value: number;
  readonly isChecked: boolean;
  onPress(): void;
}

/** A radio for one number. The caller provides the enclosing radio group. */
export function NumberChip({ value, isChecked, onPress }: ChipProps) {
  return (
    <Checkable
      role="radio"
      label={String(value)}
      isChecked={isChecked}
      onPress={onPress}
      className={`min-h-11 flex-1 items-center justify-center rounded-control ${isChecked ? "bg-accent-fill" : "bg-surface"}`}
    >
      <Text variant="name" color={isChecked ? "on-fill" : "text"}>
        {value}
      </Text>
    </Checkable>
  );
}

type CardOption<T> = Option<T> & { readonly detail: string; readonly illustration: ReactNode };

export function RadioCards<T>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<T, CardOption<T>>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => (
        <Checkable
          key={option.label}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`flex-1 items-center rounded-card ${
            option.value === value
              ? "border-2 border-accent bg-accent-soft px-0.5 py-3"
              : "border border-border bg-raised px-[3px] py-[13px]"
          }`}
        >
          {option.illustration}
          <Text variant="name" className="mt-2 text-center">
            {option.label}
          </Text>
          <Text variant="span" color="muted" className="text-center text-[13px] leading-[18px]">
            {option.detail}
          </Text>
        </Checkable>
      ))}
    </View>
  );
}
