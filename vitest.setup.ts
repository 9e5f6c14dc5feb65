import { configureGlobal } from 'fast-check';

// Every run tries the same cases, unless TEST_SEED asks for others.
configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });
