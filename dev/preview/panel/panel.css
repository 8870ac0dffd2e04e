@import '../fonts.css';

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #dbe4e4;
  color: #10201f;
  font:
    13px/1.4 Roboto,
    sans-serif;
}
#root {
  display: flex;
  height: 100vh;
}
main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-width: 0;
  padding: 24px;
}

.frame {
  position: relative;
  max-width: 100%;
  max-height: 100%;
  overflow: hidden;
  border-radius: 24px;
  background: #0e1415;
  box-shadow:
    0 0 0 10px #0e1415,
    0 0 0 12px #4c5f60,
    0 24px 60px #0006;
}
.frame.phone {
  border-radius: 40px;
}

/* The camera cutout and the home indicator. */
.frame.phone::before,
.frame.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 99px;
  pointer-events: none;
}
.frame.phone::before {
  top: 10px;
  width: 96px;
  height: 26px;
  background: #000;
}
.frame.phone::after {
  bottom: 7px;
  width: 128px;
  height: 5px;
  background: #6f8284;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  width: 440px;
  overflow-y: auto;
  padding: 16px 20px;
  background: #fff;
}
h1 {
  margin: 0 0 8px;
  font: 20px Comfortaa-Bold;
}
h2 {
  margin: 0 0 4px;
  color: #006b6b;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
section {
  padding: 10px 0;
  border-top: 1px solid #d5dede;
}

.row {
  display: grid;
  grid-template-columns: 92px 1fr;
  align-items: baseline;
  margin: 4px 0;
  overflow-wrap: anywhere;
}
.row > span {
  color: #4c5f60;
}
.row > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px;
}

button,
input:not([type='file']),
::file-selector-button {
  padding: 3px 10px;
  border: 1px solid #b9c4c5;
  border-radius: 99px;
  background: #fff;
  color: inherit;
  font: inherit;
}
button:enabled {
  cursor: pointer;
}
button:enabled:hover {
  border-color: #006b6b;
}
button:disabled {
  opacity: 0.4;
}
button[aria-pressed='true'] {
  border-color: #006b6b;
  background: #d7f7f3;
}
button.cover {
  position: absolute;
  inset: 0;
  border: 0;
  border-radius: 0;
  background: #0e1415e6;
  color: #f2f7f7;
}
output {
  font-variant-numeric: tabular-nums;
}
[role='alert'] {
  color: #b8122f;
}
