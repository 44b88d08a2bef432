import { DEFAULT_SETTINGS } from "@/drill/settings";
import { parseRow } from "@/drill/sheet/parse-row";
import { splitSheet } from "@/drill/sheet/split-sheet";

// Synthetic sample data with the holds, subsets and quarter steps of real drill.
const SHEETS = {
  Opener: `
    1 · 0 cts · S1 on 20 · 8 frt BH · Face backfield
    2 · 16 cts · S1 3 in 25 · 12 bhd FH
    3 · 16 cts · S1 3 in 25 · 12 bhd FH
    4 · 12 cts · S1 2 out 35 · 5 bhd FH
    4a · 16 cts · S1 2.25 in 40 · 4.5 frt FH · Horns up on 9
    4b · 16 cts · S2 6 in 45 · on FH
    5 · 8 cts · S2 6 in 45 · on FH · Big hit
    6 · 16 cts · S2 4 out 45 · 10 frt FH
    7 · 16 cts · S2 1.5 in 35 · 12 bhd FSL
    8 · 24 cts · S2 1.5 in 35 · 12 bhd FSL · Ripple from Side 1
    9 · 24 cts · S2 2 out 25 · 4 frt FH
    10 · 16 cts · S2 on 25 · 11.75 bhd FH
    11 · 16 cts · S2 3.25 out 35 · 8 frt BH
    12 · 8 cts · S2 3.25 out 35 · 8 frt BH · Horns down on the cutoff`,
  Ballad: `
    13 · 0 cts · S2 3.25 out 35 · 8 frt BH
    14 · 24 cts · S2 2 in 40 · 3 bhd BH · Backfield, softly
    15 · 12 cts · S2 2 in 40 · 3 bhd BH
    16 · 24 cts · S1 5.5 in 45 · 6 bhd BH
    16a · 6 cts · S1 5 in 45 · 6 bhd BH · Half a step to dress the arc
    17 · 18 cts · S1 1 out 40 · 4.75 frt BH
    18 · 12 cts · S1 1 out 40 · 4.75 frt BH · Kneel for the solo
    19 · 12 cts · S1 1 out 40 · 4.75 frt BH
    20 · 24 cts · S1 on 30 · 9 bhd FH
    21 · 24 cts · S1 4 in 35 · 2 frt FH
    22 · 12 cts · S1 4 in 35 · 2 frt FH`,
  "Drum break": `
    23 · 0 cts · S1 4 in 35 · 2 frt FH
    24 · 16 cts · S1 2 out 30 · 10 bhd FSL · Jazz run
    25 · 32 cts · S1 2 out 30 · 10 bhd FSL · Body work
    25a · 8 cts · S1 2 out 30 · 10 bhd FSL
    26 · 10 cts · S1 on 25 · on FSL
    27 · 16 cts · S1 0.75 in 20 · 13 bhd FSL
    28 · 16 cts · S1 on 25 · on FH`,
  Closer: `
    29 · 0 cts · S1 on 25 · on FH
    30 · 16 cts · S1 on 35 · 4 bhd FH
    31 · 16 cts · S1 on 45 · 8 bhd FH
    31a · 8 cts · S1 on 45 · 8 bhd FH
    32 · 12 cts · S1 on 50 · 14 bhd FH · Set the company front
    33 · 8 cts · S1 on 50 · 14 bhd FH
    34 · 32 cts · S1 on 50 · 10 frt FH · Push
    35 · 12 cts · S2 2.75 out 45 · 11.5 bhd FSL
    36 · 20 cts · S2 2.75 out 45 · 11.5 bhd FSL · Bells to the box`,
};

export const DEMO_SHOW = Object.entries(SHEETS).map(([title, text]) => ({
  title,
  sets: splitSheet(text)
    .performers.flatMap(({ rows }) => rows)
    .map((row) => {
      const result = parseRow(row, DEFAULT_SETTINGS);
      if ("errorMessage" in result) {
        throw new Error(`Invalid row "${row.text}" in SHEETS: ${result.errorMessage}`);
      }
      return result.entry;
    }),
}));
