// A phone has one local bundle, and evaluates each screen when it first opens.
export {};
