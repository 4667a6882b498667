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
