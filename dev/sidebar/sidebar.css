.sidebar {
  --desk: #d3dadc;
  --card: #ffffff;
  --ink: #1b2326;
  --muted: #5f6b70;
  --rule: #ced4da;
  --idle: #e9ecef;
  --action: #00707d;
  --active: #e8f5e9;
  --active-ink: #1b5e20;
  --shadow: #1b232633;

  position: fixed;
  inset: 0;
  display: grid;
  grid-template: 'phone scene' minmax(0, 620px) 'phone controls' 188px / auto minmax(0, 1000px);
  place-content: start;
  gap: 12px;
  padding: 10px;
  background: var(--desk);
  color: var(--ink);
  font:
    14px/20px Roboto,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.landscape .sidebar {
  grid-template: 'phone phone' auto 'scene controls' 188px / 260px minmax(0, 1fr);
}

@media (min-height: 760px) {
  .landscape .sidebar {
    grid-template: 'phone phone' auto 'scene controls' minmax(0, 388px) / minmax(0, 1fr) 472px;
  }
}

@media (min-width: 1200px) {
  .landscape .sidebar {
    grid-template:
      'phone scene' calc(var(--screen-height) + 20px)
      'controls controls' 188px / min-content minmax(0, 1fr);
  }
}

@media (min-width: 1600px) {
  .landscape .sidebar {
    grid-template: 'phone scene' auto 'controls scene' 188px / min-content minmax(0, 920px);
  }
}

.sidebar .bezel {
  grid-area: phone;
  width: var(--screen-width);
  height: var(--screen-height);
  padding: 10px;
  border-radius: 28px;
  background: var(--ink);
  box-shadow: 0 4px 12px var(--shadow);
}

.sidebar > .card {
  grid-area: scene;
}

.sidebar .controls {
  grid-area: controls;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.sidebar .card {
  flex: 1 1 180px;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 8px;
  box-sizing: border-box;
  min-width: 0;
  padding: 12px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 3px var(--shadow);
}

.sidebar .heading,
.sidebar .switch,
.sidebar .angle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  white-space: nowrap;
}

.sidebar h2 {
  margin: 0;
  font-size: 14px;
  line-height: 28px;
}

.sidebar small {
  color: var(--muted);
  font-size: 12px;
}

.sidebar .status {
  padding: 3px 10px;
  border-radius: 13px;
  background: var(--idle);
  font-size: 12px;
}

.sidebar .status[data-active='true'] {
  background: var(--active);
  color: var(--active-ink);
}

.sidebar button {
  padding: 3px 12px;
  border: 1px solid var(--rule);
  border-radius: 16px;
  background: none;
  color: var(--action);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.sidebar button:enabled:hover {
  background: var(--idle);
}

.sidebar button:disabled {
  color: var(--muted);
  cursor: default;
}

.sidebar .angle {
  flex-wrap: wrap;
}

.sidebar .angle input {
  width: 100%;
  margin: 8px 0;
  accent-color: var(--action);
}

.sidebar .heard {
  flex: 1;
  margin: 0;
  padding: 6px 10px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--ink);
  color: var(--rule);
  font: 12px/18px monospace;
  text-overflow: ellipsis;
}

.sidebar .inject {
  display: flex;
  gap: 8px;
}

.sidebar .inject input {
  flex: 1;
  width: 0;
  padding: 5px 8px;
  border: 1px solid var(--rule);
  border-radius: 8px;
  font: 13px/20px monospace;
}

.sidebar .switch input {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, var(--card) 8.5px, transparent 9.5px) left / 24px no-repeat
    var(--muted);
  transition: background 120ms;
  cursor: pointer;
}

.sidebar .switch input:checked {
  background-color: var(--action);
  background-position: right;
}
