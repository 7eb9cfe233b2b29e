import {HUE_RAMPS, NEUTRAL_COLORS} from '@michikusa/core/brand/palette';

const {lime, red, violet} = HUE_RAMPS;

function declareNeutralColors(theme: 'DEFAULT' | 'dark'): string {
  return Object.entries(NEUTRAL_COLORS)
    .map(([role, colors]) => `--${role}: ${colors[theme]};`)
    .join(' ');
}

export const STYLESHEET = `
:root {
  color-scheme: light dark;
  ${declareNeutralColors('DEFAULT')}
  --link: ${violet[700]}; --danger: ${red[700]}; --note: ${lime[100]}; --glow: ${lime[500]}55;
}
@media (prefers-color-scheme: dark) {
  :root {
    ${declareNeutralColors('dark')}
    --link: ${violet[300]}; --danger: ${red[300]}; --note: ${lime[900]}; --glow: ${lime[500]}2a;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  min-height: 100vh;
  padding: 20px max(20px, 50% - 21rem) 48px;
  background:
    radial-gradient(420px 320px at 100% 0, var(--glow), transparent) no-repeat,
    radial-gradient(360px 280px at 0 0, ${violet[500]}22, transparent) no-repeat,
    var(--canvas);
  color: var(--ink);
  font: 1.0625rem / 1.8 'BIZ UDPGothic', 'Hiragino Sans', 'Noto Sans JP', system-ui, sans-serif;
  overflow-wrap: anywhere;
}
body, main, footer, .card { display: flex; flex-direction: column; gap: 16px; }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; line-height: 1.4; }
header > div { flex: 1 1 6em; }
h1 { margin-top: 16px; font-size: 1.625rem; line-height: 1.4; }
h2 { font-size: 1.1875rem; line-height: 1.5; }
ul { padding-left: 1.25em; }
li + li { margin-top: 8px; }
a { color: var(--link); }
address { font-style: normal; }
address a { display: inline-block; padding: 9px 0; }
nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
:focus-visible { outline: 3px solid ${violet[500]}; outline-offset: 2px; }

.card { padding: 20px; border-radius: 24px; background: var(--surface); box-shadow: 0 4px 20px ${NEUTRAL_COLORS.ink.DEFAULT}0d; }
.legal { white-space: pre-line; }
.secondary { color: var(--muted); }
.note { padding: 12px 16px; border-radius: 16px; background: var(--note); }
.error { color: var(--danger); font-weight: 700; }

.field { display: grid; gap: 6px; }
.field label { font-weight: 700; }
.field input {
  width: 100%; min-height: 48px; padding: 0 16px; border: 1px solid var(--stroke); border-radius: 16px;
  background: var(--surface); color: inherit; font: inherit;
}
.field input[aria-invalid='true'] { border: 2px solid var(--danger); }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 48px; }
.checkbox input { flex: none; width: 28px; height: 28px; accent-color: var(--action); }

.button {
  display: grid; place-items: center; min-height: 48px; padding: 8px 20px; border: 0; border-radius: 24px;
  background: var(--subtle); color: var(--ink); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer;
}
.button:hover, .button:active { opacity: 0.85; }
header .button { background: var(--surface); }
.button.filled { background: var(--action); color: var(--canvas); }
.button.danger { background: var(--danger); color: var(--canvas); }

@media print {
  nav, header .button { display: none; }
}
`;
