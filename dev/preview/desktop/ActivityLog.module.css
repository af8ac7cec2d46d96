.log {
  height: 148px;
  margin: 0;
  padding: 8px 12px;
  overflow-y: auto;
  border-radius: 12px;
  background: #f3f6f7;
  font-size: 13px;
}

.placeholder {
  display: grid;
  place-items: center;
  height: 100%;
  color: var(--text-secondary);
}

.entry {
  display: grid;
  grid-template-columns: 64px 80px 1fr;
  justify-items: start;
  gap: 8px;
  padding: 4px 0;
  overflow-wrap: anywhere;

  time {
    color: var(--text-secondary);
    font-variant-numeric: tabular-nums;
  }

  strong {
    color: var(--primary);
    font: 13px/20px Rubik-Medium;
    text-transform: capitalize;
  }
}
