@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* An on-screen keyboard. A stack screen or a modal makes room for it, and it covers the tabs. */
body::after {
  content: '';
  position: fixed;
  inset: auto 0 0;
  z-index: 10000;
  height: var(--keyboard-height, 0);
  background: #c9ced0;
  /* Chromium's software renderer drops a map that an opaque layer partly covers. */
  opacity: 0.99;
}

[style*='display: flex']:has(:focus):not(:has([role='tablist'])) {
  padding-bottom: var(--keyboard-height, 0) !important;
}

[aria-modal='true']:not(#root *) {
  bottom: var(--keyboard-height, 0);
}

/* A covered screen keeps its size on a phone. With none, a list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus ring on a text field. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* react-native-web has no font scale. Its outermost text elements have `dir`; icons keep their size. */
[dir='auto']:not(input, textarea, [style*='MaterialDesignIcons']) {
  zoom: var(--font-scale);
}

input,
textarea {
  font-size: calc(16px * var(--font-scale)) !important;
}

/* The `maxFontSizeMultiplier` of the tab labels, which react-native-web ignores. */
[role='tablist'] [dir='auto']:not([style*='MaterialDesignIcons']) {
  zoom: min(var(--font-scale), 1.15);
}

/* react-native-web ignores `selectionColor`. */
::selection {
  background: color-mix(in srgb, currentColor 25%, transparent);
}
