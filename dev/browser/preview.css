/* Makes the browser behave as a phone does. */

/* A phone's stack keeps covered screens laid out. Hidden with display: none, a list would lose its scroll position. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
  opacity: 0;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring around a field. */
input,
textarea {
  outline: none;
}
