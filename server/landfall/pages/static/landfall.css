@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400 500;
  font-display: swap;
  src: url('PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600 800;
  font-display: swap;
  src: url('PlusJakartaSans-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f5f7fa;
  --surface: #ffffff;
  --subtle: #eaf0f7;
  --border: #e2e7ee;
  --text: #0f1b2a;
  --muted: #5b6878;
  --primary: #1a3c5e;
  --on-primary: #ffffff;
  --accent: #805c0b;
  --accent-background: #fbf3dc;
  --success: #146c43;
  --success-background: #e3f5eb;
  --warning: #8f5200;
  --warning-background: #fdf0dc;
  --danger: #b92b35;
  --danger-background: #fdeaeb;
  --gold: #e6be5a;
  --header-text: #ffffff;
  --header-muted: #c3d0e0;
  --header-gradient: linear-gradient(160deg, #1a3c5e, #0b1f36);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1118;
    --surface: #151d28;
    --subtle: #1d2938;
    --border: #253142;
    --text: #eef3f9;
    --muted: #98a6b8;
    --primary: #e6be5a;
    --on-primary: #0b1f36;
    --accent: #e6be5a;
    --accent-background: #2e2814;
    --success: #5bd49a;
    --success-background: #12301f;
    --warning: #f2b65a;
    --warning-background: #33260f;
    --danger: #ff9494;
    --danger-background: #3a1719;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 0.9375rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  word-spacing: 0.06em;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  text-wrap: balance;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--primary);
  font-weight: 700;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.container {
  max-width: 30rem;
  margin-inline: auto;
  padding-inline: 16px;
}

.wide .container {
  max-width: 72rem;
}

.hero {
  padding-block: max(20px, env(safe-area-inset-top)) 48px;
  background:
    url('world.svg') center 24px / 34rem no-repeat,
    var(--header-gradient);
  color: var(--header-text);
}

.wide .hero {
  background: var(--header-gradient);
}

.hero h1 {
  margin-top: 72px;
}

.wide .hero h1 {
  margin-top: 20px;
}

.hero :focus-visible {
  outline-color: var(--gold);
}

.top-bar,
.brand,
.top-bar nav,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.top-bar,
.spread {
  justify-content: space-between;
}

.brand {
  font-size: 1.125rem;
  font-weight: 700;
}

.top-bar nav a,
.top-bar nav button {
  min-height: 44px;
  padding: 11px 12px;
  border-radius: 12px;
  background: none;
  color: var(--header-muted);
  font-size: inherit;
  text-decoration: none;
}

.top-bar nav [aria-current] {
  background: rgb(255 255 255 / 10%);
  color: var(--gold);
}

.lead {
  margin-top: 8px;
  color: var(--header-muted);
}

.lead:empty {
  display: none;
}

main {
  margin-top: -24px;
}

footer {
  padding-block: 24px max(24px, env(safe-area-inset-bottom));
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px 8px;
  color: inherit;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 12px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.muted,
.caption,
.label {
  color: var(--muted);
}

.caption {
  font-size: 0.8125rem;
}

.label {
  font-size: 0.75rem;
  font-weight: 700;
  text-transform: uppercase;
}

.center {
  text-align: center;
}

.code {
  direction: ltr;
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  user-select: all;
}

.button,
button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 54px;
  padding: 8px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

:is(.button, button):active,
button:disabled {
  opacity: 0.7;
}

:is(.button, button).small {
  min-height: 44px;
  padding-inline: 14px;
  border-radius: 12px;
  font-size: 0.875rem;
}

:is(.button, button).secondary {
  background: var(--subtle);
  color: var(--primary);
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.notice,
.badge {
  background: var(--subtle);
}

.accent {
  background: var(--accent-background);
  color: var(--accent);
}

.success {
  background: var(--success-background);
  color: var(--success);
}

.warning {
  background: var(--warning-background);
  color: var(--warning);
}

.danger {
  background: var(--danger-background);
  color: var(--danger);
}

label {
  display: grid;
  gap: 6px;
  font-weight: 700;
}

label:has([type='checkbox']) {
  display: flex;
  align-items: center;
  min-height: 44px;
  font-weight: 500;
}

input:not([type='checkbox']),
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  font-weight: 500;
}

[type='checkbox'] {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}

.list:not(.card),
.steps {
  padding: 0;
  list-style: none;
}

.list > * + * {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.steps li {
  display: flex;
  align-items: baseline;
  gap: 12px;
  counter-increment: step;
}

.steps li::before {
  flex: 0 0 28px;
  border-radius: 50%;
  background: var(--accent-background);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 28px;
  text-align: center;
  content: counter(step);
}

.table-scroll {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 10px 8px;
  text-align: start;
}

th {
  color: var(--muted);
  font-size: 0.75rem;
}

tbody tr {
  border-top: 1px solid var(--border);
}
