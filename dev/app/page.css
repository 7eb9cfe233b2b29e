@font-face {
  font-family: 'BIZUDPGothic-Regular';
  src: url('../../src/assets/fonts/BIZUDPGothic-Regular.ttf');
}
@font-face {
  font-family: 'BIZUDPGothic-Bold';
  src: url('../../src/assets/fonts/BIZUDPGothic-Bold.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: #e4e4e8;
}
html.dark {
  background: #0c0d0f;
}

/* The transform makes the body the containing block of fixed elements, which keeps modals on the phone. */
body {
  height: 100%;
  transform: translateZ(0);
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/* A phone detaches inactive tabs. In a browser they are only stacked behind the active one. */
#app [style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}

/* Focusing a sheet's button while it slides in would scroll its frame, which a phone never does. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* Hinting erases this font's underscore at some sizes on low-density screens. */
* {
  text-rendering: geometricPrecision;
}

/* Fields draw their own focus border, as on a phone. */
input:not(#dev-panel *),
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

#dev-panel {
  font:
    13px/1.5 'BIZUDPGothic-Regular',
    sans-serif;
  color: #16181b;
}
#dev-panel .panel {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  overflow-y: auto;
  background: #e4e4e8;
}
#dev-panel .toggle {
  position: fixed;
  top: 0;
  left: calc(50% - 22px);
  z-index: 10001;
  width: 44px;
  padding: 0;
  border-radius: 0 0 8px 8px;
  font-size: 9px;
  line-height: 12px;
}
#dev-panel section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 16px;
  background: white;
}
#dev-panel h2,
#dev-panel b {
  font-family: 'BIZUDPGothic-Bold';
  font-weight: normal;
}
#dev-panel label,
#dev-panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
#dev-panel label {
  justify-content: space-between;
}
#dev-panel input,
#dev-panel select {
  padding: 3px 8px;
  border: 1px solid #85878c;
  border-radius: 8px;
  background: white;
}
#dev-panel button {
  padding: 4px 12px;
  border-radius: 16px;
  background: #1b1d21;
  color: white;
}
#dev-panel li {
  padding: 6px 0;
  border-top: 1px solid #e4e4e8;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

@media (min-width: 860px) {
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    margin: 16px 0 0 calc(50% - 410px) !important;
  }
  #app {
    border-radius: 24px;
    box-shadow: 0 8px 40px rgba(0, 0, 0, 0.18);
  }
  #dev-panel .panel {
    inset: 0 auto 0 calc(100% + 30px);
    width: 400px;
    padding: 0;
    background: none;
  }
}
