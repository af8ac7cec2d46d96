.page {
  --text: #122326;
  --text-secondary: #4c5f63;
  --primary: #087a62;
  --control-background: #e9eff0;

  display: grid;
  grid-template: minmax(0, 860px) / auto minmax(0, 680px);
  place-content: center;
  column-gap: clamp(24px, 4vw, 56px);
  box-sizing: border-box;
  height: 100%;
  padding: 16px 24px;
  background: #dce4e5;
  color: var(--text);
  font: 14px/20px Rubik-Regular;
}

.sidebar {
  display: grid;
  align-content: safe center;
  gap: 16px;
  overflow-y: auto;
}
