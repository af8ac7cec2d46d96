.header {
  display: flex;
  align-items: center;
  gap: 12px;

  hgroup {
    flex: 1;
  }

  h1 {
    margin: 0;
    font: 22px/28px Rubik-SemiBold;
  }

  p {
    margin: 0;
    color: var(--text-secondary);
  }

  button {
    padding: 10px 14px;
    border: 0;
    border-radius: 12px;
    background: none;
    color: #066450;
    font: 14px/20px Rubik-Medium;
    cursor: pointer;

    &:hover {
      background: var(--control-background);
    }
  }
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(316px, 1fr));
  gap: 16px;
}
