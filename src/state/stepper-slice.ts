import type { StateCreator } from "zustand";

import type { Point } from "@/drill/field";
import { DEFAULT_SETTINGS } from "@/drill/settings";

import { findSong, getSets, type Book } from "./book";

interface StepperView {
  /** Null selects the initial zoom for the current orientation. */
  readonly zoom: number | null;
  /** The field point that the user panned to the center. Null follows the current set. */
  readonly panCenter: Point | null;
  readonly showHalfway: boolean;
  readonly marcherView: boolean;
}

/** State of the Field tab. It is not persisted. */
interface StepperState extends StepperView {
  /** A song that has sets, or null if there is none. */
  readonly songId: string | null;
  /** False while `songId` is only the default, which is the first song that has sets. */
  readonly isUserSelected: boolean;
  readonly currentIndex: number;
}

export interface StepperSlice {
  readonly stepper: StepperState;
  selectSet(songId: string, index: number): void;
  updateView(changes: Partial<StepperView>): void;
}

export const createStepperSlice: StateCreator<StepperSlice> = (set) => {
  const updateStepper = (changes: Partial<StepperState>) =>
    set(({ stepper }) => ({ stepper: { ...stepper, ...changes } }));
  return {
    stepper: {
      songId: null,
      isUserSelected: false,
      currentIndex: 0,
      zoom: null,
      panCenter: null,
      showHalfway: DEFAULT_SETTINGS.showHalfway,
      marcherView: DEFAULT_SETTINGS.marcherView,
    },
    selectSet: (songId, currentIndex) =>
      updateStepper({ songId, currentIndex, isUserSelected: true, panCenter: null }),
    updateView: updateStepper,
  };
};

/** Keeps the selection valid after a book change, and applies changed settings to the toggles. */
export function reconcileStepper(
  stepper: StepperState,
  oldBook: Book,
  newBook: Book,
): StepperState {
  const result = { ...stepper, ...reconcileSelection(stepper, oldBook, newBook), panCenter: null };
  for (const key of ["showHalfway", "marcherView"] as const) {
    if (oldBook.settings[key] !== newBook.settings[key]) result[key] = newBook.settings[key];
  }
  return result;
}

function reconcileSelection(stepper: StepperState, oldBook: Book, newBook: Book) {
  const song = stepper.isUserSelected ? findSong(newBook, stepper.songId) : undefined;
  const sets = song ? getSets(newBook, song.id) : [];
  if (!song || sets.length === 0) {
    const defaultSong = newBook.songs.find(({ id }) => getSets(newBook, id).length > 0);
    return { songId: defaultSong?.id ?? null, isUserSelected: false, currentIndex: 0 };
  }

  const selectedSet = getSets(oldBook, song.id)[stepper.currentIndex];
  const newIndex = sets.findIndex((set) => set.id === selectedSet?.id);
  if (newIndex >= 0) return { currentIndex: newIndex };
  return { currentIndex: Math.min(stepper.currentIndex, sets.length - 1) };
}
