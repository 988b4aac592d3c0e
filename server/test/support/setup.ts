import fc from "fast-check";

// A fixed seed makes a failure reproducible.
fc.configureGlobal({ seed: 20270101 });
