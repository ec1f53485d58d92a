/*
 * On a phone a covered screen keeps its layout. In a browser the router takes it out of the layout,
 * and its list then measures every row as having no height, and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* On a phone a text shrinks only when told to, and then even below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}
