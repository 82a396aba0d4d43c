/* A multiline TextInput grows with its content on a phone. */
textarea {
  field-sizing: content;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}
