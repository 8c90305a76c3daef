/* The colours come from the app's palettes: see main.tsx. */
:root {
  color-scheme: light dark;
  background: var(--background);
  color: var(--color);
  font:
    15px / 1.45 Inter,
    system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
h1,
h2,
strong,
th {
  font-weight: 600;
}
h1 {
  font-size: 28px;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 17px;
}
a {
  color: var(--accent);
  white-space: nowrap;
}
.muted,
dt,
th {
  color: var(--muted);
}

main,
section,
article,
.form {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
main {
  gap: 20px;
  max-width: 1080px;
  padding: 28px 32px 64px;
  overflow-wrap: anywhere;
}
article {
  padding-top: 20px;
  border-top: 1px solid var(--line);
}
.sign-in {
  max-width: 400px;
  margin: 14vh auto 0;
}
.shell {
  display: grid;
  grid-template-columns: 250px minmax(0, 1fr);
}
.columns {
  display: grid;
  grid-template-columns: 3fr 2fr;
  gap: 40px;
}
.buttons,
.media {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.media:empty {
  display: none;
}
img,
video {
  max-width: min(100%, 360px);
  max-height: 360px;
  border-radius: 12px;
}

header {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 28px 16px;
  border-right: 1px solid var(--line);
}
.brand,
header p {
  padding: 0 12px;
}
.brand {
  font-size: 18px;
  line-height: 40px;
}
nav {
  flex: 1;
  overflow-y: auto;
}
nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: inherit;
  outline-offset: -2px;
  text-decoration: none;
}
nav a:hover,
nav a[aria-current] {
  background: var(--control);
}
nav a[aria-current] {
  font-weight: 600;
}
.count {
  padding: 0 8px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--background);
  font-size: 13px;
  font-weight: 600;
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 8px;
}
label,
.field {
  display: grid;
  gap: 4px;
  font-size: 14px;
}
input,
select,
textarea,
button {
  min-height: 44px;
  border: 0;
  background: var(--control);
  color: inherit;
  font: inherit;
}
input,
select,
textarea {
  min-width: 0;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  font-size: 16px;
  resize: vertical;
}
::placeholder {
  color: var(--muted);
}
button {
  padding: 8px 20px;
  border-radius: 22px;
  font-weight: 600;
  cursor: pointer;
}
main > button,
section > button {
  align-self: start;
}
button:active,
button:disabled {
  opacity: 0.6;
}
.form {
  gap: 8px;
}
.sign-in .form {
  gap: 16px;
}
.primary {
  background: var(--gradient);
  color: var(--onAccent);
}
.danger {
  color: var(--danger);
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
th {
  font-size: 12px;
  letter-spacing: 1px;
  text-align: left;
  text-transform: uppercase;
}
th,
td {
  padding: 12px 16px 12px 0;
  border-bottom: 1px solid var(--line);
}
.figures {
  overflow-x: auto;
  white-space: nowrap;
}
.figures :is(th, td):not(:first-child) {
  text-align: right;
}
bdi {
  overflow-wrap: anywhere;
}
dl div {
  display: grid;
  grid-template-columns: 180px minmax(0, 1fr);
  gap: 16px;
  padding: 5px 0;
}
dd,
blockquote {
  overflow: hidden;
  white-space: pre-wrap;
}
blockquote {
  padding: 4px 14px;
  border-left: 3px solid var(--outline);
}
summary {
  width: fit-content;
  padding: 11px 0;
  color: var(--accent);
  cursor: pointer;
}
.timeline {
  padding-left: 20px;
}
.timeline li {
  padding-bottom: 10px;
}
.timeline span {
  display: block;
}
.proposal {
  padding: 20px;
  border: 1px solid var(--accent);
  border-radius: 20px;
}
.empty {
  padding: 56px 0;
  font-size: 20px;
  text-align: center;
}
.skeleton {
  min-width: 160px;
  height: 160px;
  border-radius: 12px;
  background: var(--control);
}

@media (width < 860px) {
  .shell,
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  header {
    position: static;
    height: auto;
    padding: 12px;
    border: 0;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
  }
  main {
    padding: 16px;
    overflow-x: auto;
  }
}
