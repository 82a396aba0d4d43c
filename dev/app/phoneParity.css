/* A multiline TextInput grows with its content on a phone. */
textarea {
  field-sizing: content;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

/* Yoga does not shrink a flex item by default. */
svg {
  flex-shrink: 0;
}
