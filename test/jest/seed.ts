import * as fc from "fast-check";

// A fixed default seed makes property failures reproducible. Set SEED to try other inputs.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 85), numRuns: 300 });
