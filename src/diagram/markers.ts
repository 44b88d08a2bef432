import type { HashType, Point } from "@/drill/field";
import { formatLabel } from "@/drill/label";
import { getPoint } from "@/drill/position";
import type { SetEntry } from "@/drill/set";

/** A list item with its neighbors. */
export interface Adjacent<T> {
  readonly previous?: T;
  readonly current: T;
  readonly next?: T;
}

interface Marker {
  readonly label: string;
  readonly point: Point;
}

export type Markers = Adjacent<Marker>;

export function createMarker(set: SetEntry, hashType: HashType): Marker {
  return { label: formatLabel(set), point: getPoint(set, hashType) };
}

export function createMarkers(sets: Adjacent<SetEntry>, hashType: HashType): Markers {
  return {
    previous: sets.previous && createMarker(sets.previous, hashType),
    current: createMarker(sets.current, hashType),
    next: sets.next && createMarker(sets.next, hashType),
  };
}

export function getMarkerPoints({ previous, current, next }: Partial<Markers>): Point[] {
  return [previous, current, next]
    .filter((marker) => marker !== undefined)
    .map(({ point }) => point);
}
