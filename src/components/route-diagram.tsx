import { useCallback } from "react";

import type { Size } from "@/diagram/geometry";
import { FIELD_ASPECT_RATIO, buildRouteScene } from "@/diagram/overview-scenes";
import { getPoint } from "@/drill/position";
import type { SetEntry } from "@/drill/set";
import { formatQuantity } from "@/drill/text";
import { useSettings } from "@/state/use-store";

import { Diagram } from "./diagram";

export function RouteDiagram({ sets }: { readonly sets: readonly SetEntry[] }) {
  const { hashType } = useSettings();
  const buildScene = useCallback(
    (size: Size) => {
      const route = sets.map((set) => getPoint(set, hashType));
      return buildRouteScene(route, size, hashType);
    },
    [sets, hashType],
  );
  const isEmpty = sets.length === 0;
  return (
    <Diagram
      description={isEmpty ? undefined : `The route through ${formatQuantity(sets.length, "set")}`}
      buildScene={buildScene}
      className={isEmpty ? "w-full opacity-60" : "w-full"}
      style={{ aspectRatio: FIELD_ASPECT_RATIO }}
    />
  );
}
