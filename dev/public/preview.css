html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bar tracks nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

#root :is(input, textarea):focus {
  outline: none;
}

/* iOS ends a placeholder that does not fit with an ellipsis. */
#root input {
  text-overflow: ellipsis;
}

#root:has(.phone-frame) {
  align-items: center;
  justify-content: center;
  background: #2b2b2b;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #000;
  border-radius: 28px;
  background: #fff;
}

.system-dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 18px;
  border: 0;
  background: #ececf0;
  color: #1e1e1e;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

.system-dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.system-dialog h1 {
  margin: 0;
  font-size: 20px;
}

.system-dialog :is(p, iframe) {
  flex: 1;
  box-sizing: border-box;
  min-height: 0;
  margin: 0;
  border: 0;
  border-radius: 12px;
  background: #fff;
}

.system-dialog p {
  padding: 14px;
  overflow: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-dialog button {
  min-height: 50px;
  border: 0;
  border-radius: 12px;
  background: #1e1e1e;
  color: #fff;
  font: inherit;
  font-weight: 600;
}

.fake-scanner {
  position: absolute;
  inset: 0;
  background:
    linear-gradient(#ffffff12 1px, transparent 1px) 0 0 / 32px 32px,
    linear-gradient(90deg, #ffffff12 1px, transparent 1px) 0 0 / 32px 32px,
    radial-gradient(circle at 50% 40%, #2f5a4b, #0b1713 85%);
}

.fake-scanner[data-torch='true'] {
  filter: brightness(1.6);
}

.fake-scanner-controls {
  position: fixed;
  top: 68px;
  right: 12px;
  left: 12px;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.fake-scanner-controls :is(input, button) {
  flex: 1;
  box-sizing: border-box;
  min-width: 0;
  height: 30px;
  padding: 0 4px;
  border: 1px dashed #8c8c8c;
  border-radius: 8px;
  background: #111;
  color: #fff;
  font:
    11px system-ui,
    sans-serif;
}

.fake-scanner-controls input {
  flex-basis: 100%;
}

.fake-scanner-controls input::placeholder {
  color: #b5b5b5;
}

/* A browser decides at touch start whether to scroll; a phone lets the drag take over later. */
[data-testid='step-drag-handle'] {
  touch-action: none;
}

/* See preview/fontScale.js. */
[data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}
