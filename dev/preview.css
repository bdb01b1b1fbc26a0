/* The app draws its own focus state on text fields. */
input,
textarea {
  outline: none;
}

/* A phone orders a paragraph by its first letter, but positions and aligns it by the layout. */
[dir='rtl'] [dir='auto']:not(input, textarea) {
  direction: inherit;
  unicode-bidi: plaintext;
}

[dir='rtl'] [dir='auto']:not(input, textarea, .text-center, [style*='direction: ltr'] *) {
  text-align: right;
}

[dir='ltr'] div[dir='auto']:not(.text-center) {
  text-align: left;
}

/* A browser scrolls a clipped view to reveal a focused control, which would displace a sheet. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

* {
  scrollbar-width: none;
}
