/* The app draws its own focus state on text fields. */
input,
textarea {
  outline: none;
}

/* A phone lays out all text in the app's direction. A browser guesses it from the first letter. */
[dir='rtl'] div[dir='auto'] {
  direction: rtl;
}

* {
  scrollbar-width: none;
}
