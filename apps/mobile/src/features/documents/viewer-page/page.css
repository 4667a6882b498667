@import "pdfjs-dist/legacy/web/pdf_viewer.css";

:root {
  color-scheme: only light;
}

body {
  margin: 0;
}

#scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
  background: var(--ground);
}

.pdfViewer .page {
  outline: 1px solid var(--line);
  margin-bottom: 10px;
}

.textLayer .highlight {
  --highlight-bg-color: color-mix(in srgb, var(--mark) 35%, transparent);
  --highlight-selected-bg-color: color-mix(in srgb, var(--mark) 55%, transparent);
}

.textLayer .highlight.selected {
  outline: 1px solid var(--line);
  /* Leaves a table's headings in sight above the match. */
  scroll-margin-top: 30vh;
}
