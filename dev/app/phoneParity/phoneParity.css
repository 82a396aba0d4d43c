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

/* A phone draws its own focus ring. This one has two colors, to show on the band and the canvas. */
:focus-visible:not(input, textarea) {
  color-scheme: light dark;
  outline: 2px solid light-dark(#35694f, #8ccba6);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px light-dark(#f5f8f2, #141a17);
}

/* A region that fills the window has no space around it. */
[role='region']:focus-visible {
  outline-offset: -2px;
}

/* Zero specificity, so that a control's own radius takes precedence. */
:where(:focus-visible:not(input, textarea)) {
  border-radius: 8px;
}
