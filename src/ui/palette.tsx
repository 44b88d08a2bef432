import { createContext, use, useMemo, type ReactNode } from "react";
import { useCSSVariable } from "uniwind";

const TOKENS = [
  "background",
  "border",
  "text",
  "muted",
  "accent",
  "accent-fill",
  "on-fill",
  "danger",
  "warning",
  "previous",
  "next",
  "field",
  "lines",
  "grid",
] as const;
const CSS_VARIABLES = TOKENS.map((token) => `--color-${token}`);

type Palette = Readonly<Record<(typeof TOKENS)[number], string>>;

const PaletteContext = createContext<Palette | null>(null);

/** Reads the color tokens once, because each `useCSSVariable` call forces a style recalculation. */
export function PaletteProvider({ children }: { readonly children: ReactNode }) {
  const values = useCSSVariable(CSS_VARIABLES);
  const palette = useMemo(
    () => Object.fromEntries(TOKENS.map((token, index) => [token, values[index]])) as Palette,
    [values],
  );
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Returns color values for APIs that take no class name: icons, SVG and the router theme. */
export function usePalette(): Palette {
  const palette = use(PaletteContext);
  if (!palette) {
    throw new Error("PaletteContext is null: call usePalette inside <PaletteProvider>.");
  }
  return palette;
}
