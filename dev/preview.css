/* The app draws its own focus state on text fields. */
input,
textarea {
  outline: none;
}

/* A phone orders a paragraph by its first letter, but positions and aligns it by the layout. */
[dir='rtl'] div[dir='auto'] {
  direction: inherit;
  unicode-bidi: plaintext;
}

[dir='rtl'] div[dir='auto']:not(.text-center, .text-right) {
  text-align: -webkit-match-parent;
}

* {
  scrollbar-width: none;
}
