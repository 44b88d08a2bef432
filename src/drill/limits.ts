import { formatQuantity } from "./text";

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 120;
export const MAX_NAME_LENGTH = 20;
export const MAX_SET_NUMBER = 999;
export const MAX_COUNTS = 256;
export const MAX_LR_STEPS = 4;
/** Yard line 50 accepts only `lrDir: "on"`, so positions next to it are measured from the 45. */
export const MAX_STEPS_INSIDE_45 = 7.75;
export const MAX_FB_STEPS = 28;

/** A song's sets are stored in one row, and Android cannot read a row over about 2 MB. */
export const MAX_SETS_PER_SONG = 2000;
export const TOO_MANY_SETS_MESSAGE = `A song holds up to ${formatQuantity(MAX_SETS_PER_SONG, "set")}.`;

/** Size limit of a song file or a pasted text. */
export const MAX_INPUT_MEGABYTES = 2;
export const MAX_INPUT_BYTES = MAX_INPUT_MEGABYTES * 1024 * 1024;
