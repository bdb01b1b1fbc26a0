body {
  font-variant-numeric: tabular-nums;
}

.nowrap,
time {
  white-space: nowrap;
}

:is(h2, h3) .badge {
  margin-inline-start: 4px;
  vertical-align: middle;
}

:is(th, td):first-child {
  padding-inline-start: 0;
}

dd {
  min-width: 0;
  text-align: end;
}

progress {
  display: block;
  width: 7rem;
  height: 6px;
  margin-block: 8px 4px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--subtle);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--subtle);
}

progress::-webkit-progress-value {
  background: var(--primary);
}

progress::-moz-progress-bar {
  background: var(--primary);
}

summary {
  width: fit-content;
  padding-block: 11px;
  color: var(--primary);
  font-weight: 700;
  cursor: pointer;
}

form.stack {
  max-width: 36rem;
}

form.stack button {
  justify-self: start;
}

.empty-state {
  padding-block: 32px;
}

@media (max-width: 48rem) {
  .top-bar nav {
    gap: 0;
    font-size: 0.875rem;
  }

  thead {
    display: none;
  }

  tr,
  td {
    display: block;
  }

  tbody tr {
    padding-block: 8px;
  }

  td {
    padding: 4px 0;
  }
}
