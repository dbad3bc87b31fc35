import fc from 'fast-check';

// A fixed seed gives every run the same verdict. Set HEMLINE_SEED to try other inputs.
fc.configureGlobal({ seed: Number(process.env.HEMLINE_SEED ?? 1) });
