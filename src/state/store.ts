import { createStore } from "zustand/vanilla";

import { createBookSlice, type BookServices, type BookSlice } from "./book-slice";
import { createStepperSlice, reconcileStepper, type StepperSlice } from "./stepper-slice";
import { createUndoSlice, reconcileDeletedSet, type UndoSlice } from "./undo-slice";

export type AppState = BookSlice & UndoSlice & StepperSlice;
export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(services: BookServices) {
  const store = createStore<AppState>()((...args) => ({
    ...createBookSlice(services)(...args),
    ...createUndoSlice(...args),
    ...createStepperSlice(...args),
  }));

  store.subscribe(({ book: newBook, stepper, deletedSet }, { book: oldBook }) => {
    if (newBook === oldBook) return;
    store.setState({
      stepper: reconcileStepper(stepper, oldBook, newBook),
      deletedSet: reconcileDeletedSet(deletedSet, oldBook, newBook),
    });
  });
  return store;
}
