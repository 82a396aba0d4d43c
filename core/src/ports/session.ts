// TODO: scaffold, replaced by the feature's implementation.
export type Session = object;
