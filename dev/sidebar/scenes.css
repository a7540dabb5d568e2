.sidebar .scene {
  --paving: #f3f1ea;
  --joint: #e2ded1;
  --wall: #b9b3a1;
  --clay: #d08c5b;
  --earth: #5c4033;
  --leaf: #51b463;
  --glow: #ffd43b;
  --sky: #e3f2fb;
  --glass: #ffffff99;
  --water: #1c7ed6;
  --alarm: #e03131;

  flex: 1 1 auto;
  width: 100%;
  min-height: 0;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.scene .slab {
  fill: var(--paving);
  stroke: var(--joint);
  stroke-width: 0.6;
}

.scene .wall {
  stroke: var(--wall);
  stroke-width: 4;
}

.scene .clay {
  fill: var(--clay);
}

.scene .earth {
  fill: var(--earth);
}

.scene .leaf {
  fill: var(--leaf);
}

.scene .glow {
  fill: var(--glow);
}

.scene .cloud {
  fill: var(--card);
}

.scene .sky {
  fill: var(--sky);
}

.scene .chassis,
.scene .fan {
  fill: var(--action);
}

.scene .tyres {
  stroke: var(--ink);
  stroke-width: 4.5;
}

.scene .marking {
  fill: none;
  stroke: var(--card);
  stroke-width: 2;
}

.scene .beam {
  color: var(--action);
  fill: currentColor;
}

.scene .beam[data-active='true'] {
  color: var(--alarm);
}

.scene .beam line {
  stroke: currentColor;
  stroke-width: 0.8;
  stroke-dasharray: 1 3;
}

.scene .honk {
  fill: none;
  stroke: var(--clay);
  stroke-width: 2;
  animation: ripple 400ms linear infinite;
}

.scene .glass {
  fill: var(--glass);
  stroke: var(--muted);
  stroke-width: 1.5;
}

.scene .fan[data-active='true'] {
  animation: spin 500ms linear infinite;
}

.scene .spray {
  stroke: var(--water);
  stroke-dasharray: 2 6;
  animation: fall 200ms linear infinite;
}

@keyframes ripple {
  from {
    scale: 0.6;
  }
  to {
    opacity: 0;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes fall {
  to {
    stroke-dashoffset: -8;
  }
}
